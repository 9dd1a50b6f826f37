import type { ReactNode } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import DateRangeChip from '@/components/DateRangeChip'
import { t } from '@/lang/i18n'
import type { DateRange } from '@/utils/dates'
import { MONTH_PERIODS, type MonthPeriod } from '@/utils/monthPeriods'

interface StatementPeriodChipsProps {
  value: MonthPeriod | DateRange
  onChange: (value: MonthPeriod | DateRange) => void
}

const StatementPeriodChips = ({ value, onChange }: StatementPeriodChipsProps): ReactNode => (
  <ChipRow wraps>
    {MONTH_PERIODS.map((period) => (
      <Chip
        key={period}
        role="radio"
        label={t(`accounts.statement.periods.${period}`)}
        isSelected={period === value}
        onPress={() => onChange(period)}
      />
    ))}
    <DateRangeChip range={typeof value === 'string' ? undefined : value} onChange={onChange} />
  </ChipRow>
)

export default StatementPeriodChips
