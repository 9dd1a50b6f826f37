import { buildChartBars, hasAxisTick } from '@/utils/chartBars'
import { addCalendarDays } from '@/utils/dates'
import { sumSales } from '@/utils/salesFigures'

const TOTALS = { amountMinor: 5_000, fillCount: 1, quantityKg: '0.1' }

const buildDailySeries = (dayCount: number) =>
  Array.from({ length: dayCount }, (_, index) => ({
    ...TOTALS,
    businessDate: addCalendarDays('2024-01-10', index),
    hour: null,
  }))

it.each([
  [7, 7, '0.7'],
  [30, 30, '3'],
  [90, 14, '9'],
  [366, 13, '36.6'],
])('draws %d days as %d bars with the same totals', (dayCount, expectedBarCount, quantityKg) => {
  const bars = buildChartBars(buildDailySeries(dayCount))

  expect(bars).toHaveLength(expectedBarCount)
  expect(sumSales(bars)).toEqual({ amountMinor: dayCount * 5_000, fillCount: dayCount, quantityKg })
})

it.each([
  [7, 'Wed 10 Jan 2024', 'Wed'],
  [30, 'Wed 10 Jan 2024', '10 Jan'],
  [90, '10 Jan 2024 – 14 Jan 2024', '10 Jan'],
  [366, '10 Jan 2024 – 31 Jan 2024', 'Jan'],
])('names the dates that the first bar of %d days covers', (dayCount, title, axisLabel) => {
  expect(buildChartBars(buildDailySeries(dayCount))[0]).toMatchObject({ title, axisLabel })
})

it('names an hourly bar by its start and end', () => {
  const bars = buildChartBars([{ ...TOTALS, businessDate: '2024-01-10', hour: 0 }])

  expect(bars).toMatchObject([{ title: '00:00 – 01:00', axisLabel: '00:00' }])
})

it.each([
  [7, [0, 1, 2, 3, 4, 5, 6]],
  [24, [3, 9, 15, 21]],
])('spaces the ticks of %d bars', (barCount, expectedIndexes) => {
  const indexes = Array.from({ length: barCount }, (_, index) => index)

  expect(indexes.filter((index) => hasAxisTick(index, barCount))).toEqual(expectedIndexes)
})
