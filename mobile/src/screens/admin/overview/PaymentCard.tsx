import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import StackedBar from '@/components/charts/StackedBar'
import DetailRow from '@/components/DetailRow'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { PaymentType, PaymentTypeSales } from '@/services/generated'
import type { ColorName } from '@/theme/colors'
import { layout } from '@/theme/layout'
import { formatMoney } from '@/utils/money'

const PAYMENT_COLORS: Record<PaymentType, ColorName> = { cash: 'brand', credit: 'chartBlue', advance: 'chartTeal' }

interface PaymentCardProps {
  rows: PaymentTypeSales[]
}

const PaymentCard = ({ rows }: PaymentCardProps): ReactNode => {
  const currency = useCurrency()

  return (
    <Card role="group" aria-label={t('reports.byPayment')}>
      <Text role="heading" variant="strong">
        {t('reports.byPayment')}
      </Text>
      <StackedBar segments={rows.map((row) => ({ value: row.amountMinor, color: PAYMENT_COLORS[row.paymentType] }))} />
      {rows.map(({ paymentType, amountMinor }) => (
        <View key={paymentType} style={styles.row}>
          <Icon name="circle" color={PAYMENT_COLORS[paymentType]} size={11} />
          <View style={layout.fill}>
            <DetailRow label={t(`common.paymentTypes.${paymentType}`)} value={formatMoney(amountMinor, currency)} />
          </View>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})

export default PaymentCard
