import { formatAge, formatDateTime, formatRecentTime } from '@/utils/dates'

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T19:00:00Z') }))
afterEach(() => jest.useRealTimers())

it('formats an instant in the given time zone', () => {
  expect(formatDateTime('2027-01-31T18:30:00Z', 'Asia/Kolkata')).toBe('1 Feb 2027, 00:00')
})

it.each([
  ['2027-01-31T18:30:00Z', 'today, 00:00'],
  ['2027-01-31T18:29:59Z', 'yesterday, 23:59'],
  ['2027-01-06T03:30:00Z', '6 Jan, 09:00'],
  ['2026-12-30T03:30:00Z', '30 Dec 2026, 09:00'],
])('names the day of %s relative to the date in the time zone', (instant, expectedText) => {
  expect(formatRecentTime(instant, 'Asia/Kolkata')).toBe(expectedText)
})

it.each([
  ['2027-01-31T19:05:00Z', 'just now'],
  ['2027-01-31T18:55:00Z', '5 min ago'],
  ['2027-01-31T17:30:00Z', '1 hour ago'],
  ['2027-01-28T19:00:00Z', '3 days ago'],
])('formats the age of %s', (instant, expectedText) => {
  expect(formatAge(instant)).toBe(expectedText)
})
