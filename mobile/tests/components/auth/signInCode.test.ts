import { extractCodeDigits, getCodeRefusal, getResendDelaySeconds } from '@/components/auth/signInCode'

it.each([
  ['048', '048'],
  [' 048 213 ', '048213'],
  ['048-213', '048213'],
  ['Valid for 10 minutes: 048213', '048213'],
  ['0482137', '048213'],
  ['code', ''],
])('extracts the digits of %j', (text, expectedDigits) => {
  expect(extractCodeDigits(text, '')).toBe(expectedDigits)
})

it.each([
  ['04048213', '04'],
  ['999999048213', '999999'],
  ['048213', '99'],
  ['048213', '04821'],
])('finds the complete code in %j after previousDigits=%j', (text, previousDigits) => {
  expect(extractCodeDigits(text, previousDigits)).toBe('048213')
})

it.each([
  [599_999, 4, 'incorrect'],
  [600_000, 1, 'expired'],
  [0, 5, 'exhausted'],
])('classifies a refusal after %i ms and %i wrong attempts as %s', (codeAgeMs, wrongAttemptCount, expectedRefusal) => {
  expect(getCodeRefusal(codeAgeMs, wrongAttemptCount)).toBe(expectedRefusal)
})

it.each([
  [-500, 30],
  [29_999, 1],
  [30_000, 0],
  [90_000, 0],
])('after %i ms, delays a resend by %i s', (codeAgeMs, expectedSeconds) => {
  expect(getResendDelaySeconds(codeAgeMs)).toBe(expectedSeconds)
})
