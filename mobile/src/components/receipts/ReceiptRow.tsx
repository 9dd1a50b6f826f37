import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountRow from '@/components/AmountRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ReceiptSummary } from '@/services/generated'
import { formatRecentTime, formatTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

const VOID_PROPS = {
  amountColor: 'textMuted',
  isAmountStruck: true,
  caption: t('receipts.statuses.void'),
  captionColor: 'error',
} as const

interface ReceiptRowProps {
  receipt: ReceiptSummary
  /** Omits the day, which the section title shows. */
  isGroupedByDay?: boolean
  opensReceipt?: boolean
}

const ReceiptRow = ({ receipt, isGroupedByDay = false, opensReceipt = true }: ReceiptRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const formatFillTime = isGroupedByDay ? formatTime : formatRecentTime

  return (
    <AmountRow
      title={receipt.regNumber}
      titleVariant="plate"
      subtitle={joinDetails(formatKilograms(receipt.quantityKg), formatFillTime(receipt.at, receipt.timeZone))}
      amountText={formatMoney(receipt.amountMinor, currency)}
      caption={t(`common.paymentTypes.${receipt.paymentType}`)}
      footnote={receipt.receiptNo}
      onPress={opensReceipt ? () => navigation.navigate('Receipt', { receiptId: receipt.id }) : undefined}
      {...(receipt.voidedAt !== null && VOID_PROPS)}
    />
  )
}

export default ReceiptRow
