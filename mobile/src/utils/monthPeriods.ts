import { addCalendarDays, type DateRange } from './dates'

export const MONTH_PERIODS = ['thisMonth', 'lastMonth'] as const

export type MonthPeriod = (typeof MONTH_PERIODS)[number]

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`

/** The current month ends on `today`. */
export const getMonthRange = (period: MonthPeriod, today: string): DateRange => {
  const endDate = period === 'thisMonth' ? today : addCalendarDays(getMonthStart(today), -1)
  return { startDate: getMonthStart(endDate), endDate }
}
