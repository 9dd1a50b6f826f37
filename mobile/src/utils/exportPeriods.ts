import { addCalendarDays, type DateRange } from './dates'
import { getStatementRange, STATEMENT_PERIODS, type StatementPeriod } from './statement'

export interface ExportPeriod {
  name: 'filter' | 'today' | 'last7Days' | StatementPeriod
  range: DateRange
}

/** The periods that an export offers. The first is the default. */
export const listExportPeriods = (today: string, filterRange?: DateRange): [ExportPeriod, ...ExportPeriod[]] => {
  const periods: [ExportPeriod, ...ExportPeriod[]] = [
    { name: 'today', range: { startDate: today, endDate: today } },
    { name: 'last7Days', range: { startDate: addCalendarDays(today, -6), endDate: today } },
    ...STATEMENT_PERIODS.map((name) => ({ name, range: getStatementRange(name, today) })),
  ]
  return filterRange ? [{ name: 'filter', range: filterRange }, ...periods] : periods
}
