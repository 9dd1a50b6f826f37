import { formatWaitDuration, getPriceRefetchDelayMs } from '@/utils/queueTimes'

const NOW = '2027-01-08T12:00:00Z'

it.each([
  ['no scheduled price', null, false],
  ['a price that starts in a minute', '2027-01-08T12:01:00Z', 60_000],
  ['a price that is overdue by the phone’s clock', '2027-01-08T11:59:00Z', 2000],
  ['a price beyond the range of a timer', '2027-06-01T00:00:00Z', 86_400_000],
])('calculates the refetch delay for %s', (_name, effectiveFrom, expected) => {
  expect(getPriceRefetchDelayMs(effectiveFrom, NOW)).toBe(expected)
})

it.each([
  ['2027-01-08T12:02:00Z', 'just now'],
  ['2027-01-08T11:49:00Z', '11\u00a0min'],
  ['2027-01-08T10:55:00Z', '1\u00a0h 5\u00a0min'],
])('formats the wait since %s as %s', (enteredAt, expected) => {
  expect(formatWaitDuration(enteredAt, NOW)).toBe(expected)
})
