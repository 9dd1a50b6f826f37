import { getCalendarDate } from '@/utils/dates'
import { getBusinessDate, resolvePeriod } from '@/utils/reportPeriods'

const NOW = '2027-01-31T18:30:00Z'

it.each([
  ['Asia/Kolkata', '2027-02-01'],
  ['Africa/Lagos', '2027-01-31'],
])('takes the business date from the location in %s', (timeZone, expectedDate) => {
  expect(getBusinessDate(NOW, [timeZone])).toBe(expectedDate)
})

it.each([[['Asia/Kolkata', 'Africa/Lagos']], [[]]])('takes the phone’s date for timeZones=%j', (timeZones) => {
  expect(getBusinessDate(NOW, timeZones)).toBe(getCalendarDate(NOW))
})

it.each([
  [1, '2027-01-08'],
  [7, '2027-01-02'],
  [30, '2026-12-10'],
])('counts today among the last %d days', (dayCount, startDate) => {
  expect(resolvePeriod(dayCount, '2027-01-08')).toEqual({ startDate, endDate: '2027-01-08' })
})
