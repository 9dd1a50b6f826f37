import { parseISO } from 'date-fns'

import type { SalesBucket } from '@/services/generated'

import { addCalendarDays, type DateRange, getCalendarDate, type Instant } from './dates'

/** A count of days that ends today, or fixed dates. */
export type ReportPeriod = number | DateRange

/** Returns the phone's date if it is current in one of `timeZones`, and otherwise the date in the first. */
export const getBusinessDate = (now: Instant, timeZones: string[]): string => {
  const phoneDate = getCalendarDate(now)
  const dates = timeZones.map((timeZone) => getCalendarDate(now, timeZone))
  return dates.includes(phoneDate) ? phoneDate : (dates[0] ?? phoneDate)
}

export const resolvePeriod = (period: ReportPeriod, today: string): DateRange =>
  typeof period === 'number' ? { startDate: addCalendarDays(today, 1 - period), endDate: today } : period

export const getSeriesRange = (series: SalesBucket[]): DateRange => {
  const startDate = series[0]?.businessDate
  const endDate = series.at(-1)?.businessDate
  if (!startDate || !endDate) {
    throw new Error('series must hold at least one bucket')
  }
  return { startDate, endDate }
}

/** Converts whole days in the phone's time zone to instants. `endAt` is exclusive. */
export const convertToInstantRange = ({ startDate, endDate }: DateRange): { startAt: string; endAt: string } => ({
  startAt: parseISO(startDate).toISOString(),
  endAt: parseISO(addCalendarDays(endDate, 1)).toISOString(),
})
