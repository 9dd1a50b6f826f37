import { addCalendarDays, type DateRange } from './dates'

export interface ExportPeriod {
  name: 'filter' | 'today' | 'last7Days' | 'thisMonth' | 'lastMonth'
  range: DateRange
}

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`

/** The periods that an export offers. The first is the default. */
export const listExportPeriods = (today: string, filterRange?: DateRange): [ExportPeriod, ...ExportPeriod[]] => {
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1)
  const periods: [ExportPeriod, ...ExportPeriod[]] = [
    { name: 'today', range: { startDate: today, endDate: today } },
    { name: 'last7Days', range: { startDate: addCalendarDays(today, -6), endDate: today } },
    { name: 'thisMonth', range: { startDate: getMonthStart(today), endDate: today } },
    { name: 'lastMonth', range: { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd } },
  ]
  return filterRange ? [{ name: 'filter', range: filterRange }, ...periods] : periods
}
