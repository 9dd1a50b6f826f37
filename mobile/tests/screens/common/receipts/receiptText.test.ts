import { buildReceiptText } from '@/screens/common/receipts/receiptText'

import { buildReceipt } from '../../../support/buildReceipt'

const NAIRA = { code: 'NGN', exponent: 2 }

const buildLines = (values = {}) => buildReceiptText(buildReceipt(values), NAIRA).split('\n')

it('writes the amount with the currency code and the time in the zone of the location', () => {
  expect(buildLines()).toEqual(expect.arrayContaining(['Total: NGN 5,250.00', '8 Jan 2027, 09:41']))
})

it('uses only ASCII when the names do', () => {
  const lines = buildLines({ paymentType: 'advance', accountName: 'Metro Cabs', voidedAt: '2027-01-08T09:00:00Z' })

  expect(lines.join('')).toMatch(/^[ -~]+$/)
})

it.each([
  'Oluwadamilare Chukwuemeka Abdulrahman Ogunlade-Fashakin Snr.',
  'W'.repeat(120),
  '𠮷'.repeat(40),
  'First line\nsecond\tline',
])('wraps %j at 32 characters without losing any', (text) => {
  const lines = buildLines({ locationName: text, voidReason: text })

  expect(lines.filter((line) => Array.from(line).length > 32)).toEqual([])
  expect(lines.join('').replaceAll(' ', '')).toContain(`Reason:${text.replace(/\s/g, '')}`)
})

it('keeps an amount on one line when it does not fit beside its label', () => {
  expect(buildLines({ paymentType: 'advance', balanceAfterMinor: 9_999_999_999 })).toContain('NGN 99,999,999.99')
})

it.each([
  [525_000, 'NGN 5,250.00 owed'],
  [-525_000, 'NGN 5,250.00 in credit'],
])('describes a credit balance of %d as %s', (balanceAfterMinor, expected) => {
  expect(buildLines({ paymentType: 'credit', balanceAfterMinor })).toContain(expected)
})

it('omits the balance of a cash fill', () => {
  expect(buildLines().join('\n')).not.toContain('Balance')
})
