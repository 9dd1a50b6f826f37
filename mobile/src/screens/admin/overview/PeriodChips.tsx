import type { ReactNode } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import DateRangeChip from '@/components/DateRangeChip'
import { t } from '@/lang/i18n'
import type { ReportPeriod } from '@/utils/reportPeriods'

const DAY_COUNTS = [1, 7, 30]

interface PeriodChipsProps {
  period: ReportPeriod
  onChange: (period: ReportPeriod) => void
}

const PeriodChips = ({ period, onChange }: PeriodChipsProps): ReactNode => (
  <ChipRow wraps={typeof period !== 'number'}>
    {DAY_COUNTS.map((dayCount) => (
      <Chip
        key={dayCount}
        role="radio"
        label={t('reports.period', { count: dayCount })}
        isSelected={period === dayCount}
        onPress={() => onChange(dayCount)}
      />
    ))}
    <DateRangeChip range={typeof period === 'number' ? undefined : period} onChange={onChange} />
  </ChipRow>
)

export default PeriodChips
