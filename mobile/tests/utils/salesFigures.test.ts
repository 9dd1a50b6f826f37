import { calculateChangePercent, formatCompactAmount, formatSalesVolume } from '@/utils/salesFigures'

it.each([
  [108, 100, 8],
  [0, 100, -100],
  [2, 3, -33],
  [1001, 1000, 0],
  [100, 0, null],
])('calculates the change to %d from %d', (currentMinor, previousMinor, expectedPercent) => {
  expect(calculateChangePercent(currentMinor, previousMinor)).toBe(expectedPercent)
})

it.each([
  [0, '0'],
  [50, '0.5'],
  [525_000, '5.3K'],
  [85_000_000, '850K'],
  [99_999_999, '1M'],
  [123_456_789, '1.2M'],
  [10 ** 13, '100B'],
])('abbreviates amountMinor=%d', (amountMinor, expectedText) => {
  expect(formatCompactAmount(amountMinor, { code: 'NGN', exponent: 2 })).toBe(expectedText)
})

it.each([
  ['10.500', 1, '10.5 kg · 1 fill'],
  ['19721.000', 1642, '19,721 kg · 1,642 fills'],
])('formats %s kg with fillCount=%d', (quantityKg, fillCount, expectedText) => {
  expect(formatSalesVolume({ quantityKg, fillCount, amountMinor: 0 })).toBe(expectedText)
})
