import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountRow from '@/components/AmountRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { CashHandoverSummary } from '@/services/generated'
import { calculateReceivedMinor, describeDifference } from '@/utils/cashCount'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface HandoverRowProps {
  handover: CashHandoverSummary
  title: string
  subtitle: string
}

/** A recorded handover with its difference after corrections. It opens the handover. */
const HandoverRow = ({ handover, title, subtitle }: HandoverRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const difference = describeDifference(handover.correctedDifferenceMinor, currency)
  const isCorrected = handover.correctedExpectedMinor !== handover.expectedMinor

  return (
    <AmountRow
      title={title}
      subtitle={joinDetails(subtitle, isCorrected && t('handovers.corrected'))}
      amountText={formatMoney(calculateReceivedMinor(handover), currency)}
      caption={difference.text}
      captionColor={difference.tone}
      onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
    />
  )
}

export default HandoverRow
