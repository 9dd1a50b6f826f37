import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import FigurePairCard from '@/components/station/FigurePairCard'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { Queue } from '@/services/generated'
import { formatMoney } from '@/utils/money'
import { formatNumber } from '@/utils/quantity'

interface QueueSummaryProps {
  queue: Queue
}

const QueueSummary = ({ queue: { pricePerKgMinor, todayFillCount } }: QueueSummaryProps): ReactNode => {
  const currency = useCurrency()
  const price =
    pricePerKgMinor === null
      ? { value: t('fill.queue.priceNotSet') }
      : { value: formatMoney(pricePerKgMinor, currency), unit: t('fill.queue.perKilogram') }

  return (
    <>
      <FigurePairCard
        figures={[
          { label: t('fill.queue.priceNow'), ...price },
          { label: t('fill.queue.fillsToday'), value: formatNumber(todayFillCount) },
        ]}
      />
      {pricePerKgMinor === null && <Banner tone="error" text={t('errors.price_not_set')} />}
    </>
  )
}

export default QueueSummary
