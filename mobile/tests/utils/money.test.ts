import { calculateAmountMinor, formatMoney, formatMoneyWithCode, parseAmount } from '@/utils/money'

import amountExamples from '../../../fixtures/amounts.json'

const NAIRA = { code: 'NGN', exponent: 2 }

it.each(amountExamples)(
  'calculates $quantityKg kg at $pricePerKgMinor as $amountMinor',
  ({ quantityKg, pricePerKgMinor, amountMinor }) => {
    expect(calculateAmountMinor(quantityKg, pricePerKgMinor)).toBe(amountMinor)
  },
)

it.each([
  [525_000, NAIRA, '₦5,250.00'],
  [5, NAIRA, '₦0.05'],
  [-40_000_000, NAIRA, '−₦400,000.00'],
  [9_999_999_999_999, NAIRA, '₦99,999,999,999.99'],
  [5250, { code: 'JPY', exponent: 0 }, '¥5,250'],
  [5250, { code: 'USD', exponent: 2 }, '$52.50'],
])('formats %d minor units of %j as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText)
})

it('formats an amount with its currency code', () => {
  expect(formatMoneyWithCode(525_000, NAIRA)).toBe('NGN 5,250.00')
})

it.each([
  ['5,250.00', 525_000],
  ['1,00,000', 10_000_000],
  [' ₦5 250.5 ', 525_050],
  ['ngn 500', 50_000],
  ['.5', 50],
  ['76.', 7600],
  ['21,474,836.48', 2_147_483_648],
])('parses the amount %j', (text, amountMinor) => {
  expect(parseAmount(text, NAIRA)).toEqual({ amountMinor })
})

it.each([
  [' ', 'empty'],
  ['-5', 'malformed'],
  ['1e3', 'malformed'],
  ['.', 'malformed'],
  ['10,50', 'ambiguous'],
  ['5.250,00', 'ambiguous'],
  ['0,500', 'ambiguous'],
  ['5.250', 'tooManyDecimals'],
  ['100,000,000,000.01', 'tooLarge'],
])('refuses the amount %j as %s', (text, error) => {
  expect(parseAmount(text, NAIRA)).toEqual({ error })
})
