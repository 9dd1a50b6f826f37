/**
 * An instant is an ISO timestamp, epoch milliseconds or a Date, shown in `timeZone` (default: the phone's).
 * A calendar date is `YYYY-MM-DD` and has no time zone.
 */
import { addDays, differenceInCalendarDays, differenceInMinutes, format, parseISO } from 'date-fns'
import { formatInTimeZone } from 'date-fns-tz'

import { t } from '@/lang/i18n'

export type Instant = string | number | Date

/** Calendar dates, both inclusive. */
export interface DateRange {
  startDate: string
  endDate: string
}

export const formatInstant = (instant: Instant, pattern: string, timeZone?: string | null): string =>
  timeZone ? formatInTimeZone(instant, timeZone, pattern) : format(instant, pattern)

export const getCalendarDate = (instant: Instant, timeZone?: string | null): string =>
  formatInstant(instant, 'yyyy-MM-dd', timeZone)

export const getToday = (timeZone?: string | null): string => getCalendarDate(Date.now(), timeZone)

export const addCalendarDays = (date: string, dayCount: number): string =>
  getCalendarDate(addDays(parseISO(date), dayCount))

export const countRangeDays = ({ startDate, endDate }: DateRange): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1

/** `14 Mar 2029` */
export const formatDate = (date: string): string => format(parseISO(date), 'd MMM yyyy')

/** `6 Jan`, with the year only when it is not the current one. */
export const formatShortDate = (date: string): string =>
  date.slice(0, 4) === getToday().slice(0, 4) ? format(parseISO(date), 'd MMM') : formatDate(date)

/** `1 Jan – 8 Jan` */
export const formatDateRange = ({ startDate, endDate }: DateRange): string =>
  startDate === endDate ? formatShortDate(startDate) : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`

/** `09:41` */
export const formatTime = (instant: Instant, timeZone?: string | null): string =>
  formatInstant(instant, 'HH:mm', timeZone)

/** `8 Jan 2027, 09:41` */
export const formatDateTime = (instant: Instant, timeZone?: string | null): string =>
  formatInstant(instant, 'd MMM yyyy, HH:mm', timeZone)

const getRelativeDay = (date: string, timeZone?: string | null): 'today' | 'yesterday' | null => {
  const today = getToday(timeZone)
  if (date === today) {
    return 'today'
  }
  return date === addCalendarDays(today, -1) ? 'yesterday' : null
}

/** `Today`, `Yesterday` or `6 Jan` */
export const formatDayHeading = (instant: Instant, timeZone?: string | null): string => {
  const date = getCalendarDate(instant, timeZone)
  const relativeDay = getRelativeDay(date, timeZone)
  return relativeDay ? t(`common.dates.${relativeDay}`) : formatShortDate(date)
}

/** `today, 08:12`, `yesterday, 17:20` or `6 Jan, 09:00` */
export const formatRecentTime = (instant: Instant, timeZone?: string | null): string => {
  const date = getCalendarDate(instant, timeZone)
  const relativeDay = getRelativeDay(date, timeZone)
  const day = relativeDay ? t(`common.dates.${relativeDay}Inline`) : formatShortDate(date)
  return `${day}, ${formatTime(instant, timeZone)}`
}

/** `just now`, `5 min ago`, `2 hours ago` or `3 days ago` */
export const formatAge = (instant: Instant, now: Instant = Date.now()): string => {
  const minuteCount = differenceInMinutes(now, instant)
  const hourCount = Math.floor(minuteCount / 60)
  if (minuteCount < 1) {
    return t('common.dates.justNow')
  }
  if (hourCount < 1) {
    return t('common.dates.minutesAgo', { count: minuteCount })
  }
  return hourCount < 24
    ? t('common.dates.hoursAgo', { count: hourCount })
    : t('common.dates.daysAgo', { count: Math.floor(hourCount / 24) })
}
