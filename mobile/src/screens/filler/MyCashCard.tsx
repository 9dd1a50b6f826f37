import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import Divider from '@/components/Divider'
import SalesTotals from '@/components/handovers/SalesTotals'
import { t } from '@/lang/i18n'
import type { PendingHandover } from '@/services/generated'
import { formatRecentTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

interface MyCashCardProps {
  pending: PendingHandover | undefined
}

const MyCashCard = ({ pending }: MyCashCardProps): ReactNode => {
  const label = t('handovers.myCash.total')
  if (!pending) {
    return <AmountCard label={label} amount={0} caption={t('handovers.myCash.nothingPending')} />
  }
  const caption = joinDetails(
    t('handovers.cashFillCount', { count: pending.totals.cashFillCount }),
    t('handovers.since', { time: formatRecentTime(pending.firstFillAt, pending.timeZone) }),
  )

  return (
    <AmountCard label={label} amount={pending.expectedMinor} caption={caption}>
      <Divider dashed />
      <SalesTotals totals={pending.totals} />
    </AmountCard>
  )
}

export default MyCashCard
