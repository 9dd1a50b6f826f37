import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ReceiptSummary } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatRecentTime, formatTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

export interface ReceiptSummaryLinesProps {
  receipt: ReceiptSummary
  /** Omits the day, which the section title shows. */
  isGroupedByDay?: boolean
}

const ReceiptSummaryLines = ({ receipt, isGroupedByDay = false }: ReceiptSummaryLinesProps): ReactNode => {
  const currency = useCurrency()
  const isVoid = receipt.voidedAt !== null
  const time = (isGroupedByDay ? formatTime : formatRecentTime)(receipt.at, receipt.timeZone)

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="strong">{receipt.regNumber}</Text>
        <Text variant="strong" tabular color={isVoid ? 'textMuted' : 'text'} style={isVoid && styles.voidAmount}>
          {formatMoney(receipt.amountMinor, currency)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="secondary" color="textMuted">
          {joinDetails(formatKilograms(receipt.quantityKg), time)}
        </Text>
        <Text variant={isVoid ? 'label' : 'secondary'} color={isVoid ? 'error' : 'textMuted'}>
          {isVoid ? t('receipts.statuses.void') : t(`common.paymentTypes.${receipt.paymentType}`)}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {receipt.receiptNo}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  voidAmount: { textDecorationLine: 'line-through' },
})

export default ReceiptSummaryLines
