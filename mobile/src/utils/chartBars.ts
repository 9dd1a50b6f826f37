import { format, parseISO } from 'date-fns'

import type { SalesBucket, SalesTotals } from '@/services/generated'

import { formatDateRange, formatShortDate } from './dates'
import { getSeriesRange } from './reportPeriods'
import { sumSales } from './salesFigures'

/** The most bars that have room for a label each. */
export const MAX_LABELLED_BAR_COUNT = 7

const MAX_DAILY_DAY_COUNT = 31
const MAX_WEEKLY_DAY_COUNT = 120
const DENSE_TICK_COUNT = 4

export interface ChartBar extends SalesTotals {
  /** The bar's full period, unique in its chart. */
  title: string
  axisLabel: string
}

const formatCalendarDate = (date: string, pattern: string): string => format(parseISO(date), pattern)

const formatHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`

const buildBucketBar = ({ businessDate, hour, ...totals }: SalesBucket, axisPattern: string): ChartBar => {
  if (hour !== null) {
    return { ...totals, title: `${formatHour(hour)} – ${formatHour(hour + 1)}`, axisLabel: formatHour(hour) }
  }
  return {
    ...totals,
    title: `${formatCalendarDate(businessDate, 'EEE')} ${formatShortDate(businessDate)}`,
    axisLabel: formatCalendarDate(businessDate, axisPattern),
  }
}

/** Sums the days whose dates are equal when formatted with `groupPattern`. */
const buildGroupedBars = (series: SalesBucket[], groupPattern: string, axisPattern: string): ChartBar[] => {
  const groups = new Map<string, SalesBucket[]>()
  for (const bucket of series) {
    const key = formatCalendarDate(bucket.businessDate, groupPattern)
    groups.set(key, [...(groups.get(key) ?? []), bucket])
  }
  return Array.from(groups.values(), (buckets) => {
    const range = getSeriesRange(buckets)
    const axisLabel = formatCalendarDate(range.startDate, axisPattern)
    return { ...sumSales(buckets), title: formatDateRange(range), axisLabel }
  })
}

/** One bar per hour or day. A longer series is summed by ISO week or by month, so that its bars fit a phone. */
export const buildChartBars = (series: SalesBucket[]): ChartBar[] => {
  if (series.length > MAX_WEEKLY_DAY_COUNT) {
    return buildGroupedBars(series, 'yyyy-MM', 'MMM')
  }
  if (series.length > MAX_DAILY_DAY_COUNT) {
    return buildGroupedBars(series, 'RRRR-II', 'd MMM')
  }
  return series.map((bucket) => buildBucketBar(bucket, series.length > MAX_LABELLED_BAR_COUNT ? 'd MMM' : 'EEE'))
}

/** A dense chart has evenly spaced ticks that start half an interval from its edge. */
export const hasAxisTick = (index: number, barCount: number): boolean => {
  const interval = barCount > MAX_LABELLED_BAR_COUNT ? Math.ceil(barCount / DENSE_TICK_COUNT) : 1
  return index % interval === Math.floor(interval / 2)
}
