import { addCalendarDays, type DateRange } from '@/utils/dates'
import { getMonthRange, MONTH_PERIODS, type MonthPeriod } from '@/utils/monthPeriods'

export interface ExportPeriod {
  name: 'filter' | 'today' | 'last7Days' | MonthPeriod
  range: DateRange
}

/** The periods that an export offers. The first is the default. */
export const listExportPeriods = (today: string, filterRange?: DateRange): [ExportPeriod, ...ExportPeriod[]] => {
  const periods: [ExportPeriod, ...ExportPeriod[]] = [
    { name: 'today', range: { startDate: today, endDate: today } },
    { name: 'last7Days', range: { startDate: addCalendarDays(today, -6), endDate: today } },
    ...MONTH_PERIODS.map((name) => ({ name, range: getMonthRange(name, today) })),
  ]
  return filterRange ? [{ name: 'filter', range: filterRange }, ...periods] : periods
}
