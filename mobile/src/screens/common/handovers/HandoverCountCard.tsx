import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import Banner from '@/components/Banner'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { CashHandoverSummary } from '@/services/generated'
import { calculateReceivedMinor, describeDifference } from '@/utils/cashCount'
import { formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

interface HandoverCountCardProps {
  handover: CashHandoverSummary
}

const HandoverCountCard = ({ handover }: HandoverCountCardProps): ReactNode => {
  const currency = useCurrency()
  const counted = describeDifference(handover.differenceMinor, currency)
  const corrected = describeDifference(handover.correctedDifferenceMinor, currency)
  const isCorrected = handover.correctedExpectedMinor !== handover.expectedMinor

  return (
    <AmountCard
      label={t('handovers.receivedFrom', { name: handover.fillerName })}
      amount={calculateReceivedMinor(handover)}
      caption={formatDateTime(handover.at, handover.timeZone)}
    >
      <Banner
        tone={corrected.tone}
        text={isCorrected ? t('handovers.afterCorrections', { difference: corrected.text }) : corrected.text}
        isAnnounced={false}
      />
      <DetailRow label={t('handovers.fields.cashCounted')} value={formatMoney(handover.cashCountedMinor, currency)} />
      <DetailRow label={t('handovers.fields.slips')} value={formatMoney(handover.slipsMinor, currency)} />
      <DetailRow label={t('handovers.fields.expected')} value={formatMoney(handover.expectedMinor, currency)} />
      {isCorrected && (
        <>
          <DetailRow label={t('handovers.fields.countedDifference')} value={counted.text} valueColor={counted.tone} />
          <Divider dashed />
          <DetailRow
            label={t('handovers.fields.correctedExpected')}
            value={formatMoney(handover.correctedExpectedMinor, currency)}
          />
          <DetailRow
            label={t('handovers.fields.correctedDifference')}
            value={corrected.text}
            valueColor={corrected.tone}
          />
        </>
      )}
      <Divider dashed />
      <DetailRow label={t('handovers.fields.countedBy')} value={handover.byUserName} />
      {handover.note !== null && <DetailRow label={t('handovers.fields.note')} value={handover.note} />}
    </AmountCard>
  )
}

export default HandoverCountCard
