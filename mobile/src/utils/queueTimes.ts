import { differenceInMilliseconds, differenceInMinutes } from 'date-fns'

import { t } from '@/lang/i18n'

import type { Instant } from './dates'

// A phone whose clock is ahead of the server's refetches too early, and repeats at this interval.
const MIN_REFETCH_DELAY_MS = 2000
// A timer overflows beyond 2^31 ms, which is about 25 days.
const MAX_REFETCH_DELAY_MS = 24 * 60 * 60 * 1000

/** Returns the delay until the scheduled price starts, or false if none is scheduled. */
export const getPriceRefetchDelayMs = (effectiveFrom: string | null | undefined, now: Instant): number | false =>
  effectiveFrom
    ? Math.min(Math.max(differenceInMilliseconds(effectiveFrom, now), MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS)
    : false

/** `just now`, `11 min` or `1 h 5 min` */
export const formatWaitDuration = (enteredAt: Instant, now: Instant): string => {
  const minuteCount = differenceInMinutes(now, enteredAt)
  if (minuteCount < 1) {
    return t('common.dates.justNow')
  }
  return minuteCount < 60
    ? t('fill.queue.waitMinutes', { count: minuteCount })
    : t('fill.queue.waitHours', { hourCount: Math.floor(minuteCount / 60), minuteCount: minuteCount % 60 })
}
