import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import FittedText from '@/components/FittedText'
import Logo from '@/components/Logo'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ReceiptDetail } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'
import { formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

import { buildReceiptSections } from './receiptDetails'
import ReceiptStatusPill from './ReceiptStatusPill'

interface ReceiptCardProps {
  receipt: ReceiptDetail
}

const ReceiptCard = ({ receipt }: ReceiptCardProps): ReactNode => {
  const currency = useCurrency()
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency)
  const isVoid = receipt.voidedAt !== null

  return (
    <Card>
      <View style={layout.row}>
        <Logo />
        <View style={styles.heading}>
          <View style={styles.location}>
            <Text variant="strong">{receipt.locationName}</Text>
            <Text variant="secondary" color="textMuted">
              {formatDateTime(receipt.at, receipt.timeZone)}
            </Text>
          </View>
          <ReceiptStatusPill receipt={receipt} />
        </View>
      </View>
      <View style={styles.total}>
        <FittedText variant="hero" align="center" color={isVoid ? 'textMuted' : 'text'}>
          {formatAmount(receipt.amountMinor)}
        </FittedText>
        <Text color="textMuted" align="center" selectable>
          {receipt.receiptNo}
        </Text>
      </View>
      {isVoid && <Banner tone="error" icon="cancel" text={t('receipts.voidNotice')} isAnnounced={false} />}
      {buildReceiptSections(receipt, { formatAmount, separator: ' · ' }).map((fields, index) => (
        <Fragment key={index}>
          <Divider dashed />
          {fields.map((field) => (
            <DetailRow key={field.label} {...field} />
          ))}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  location: { flexGrow: 1, flexShrink: 1, flexBasis: 124 },
  total: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})

export default ReceiptCard
