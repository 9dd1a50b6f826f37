import { getMonthRange } from '@/utils/monthPeriods'

it.each([
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('resolves %s on %s to %s – %s', (period, today, startDate, endDate) => {
  expect(getMonthRange(period, today)).toEqual({ startDate, endDate })
})
