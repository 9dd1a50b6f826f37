import { formatAvailableFunds } from '@/screens/filler/fill/availableFunds'

const CONTEXT = { pricePerKgMinor: 50_000, cylinderKg: '14', currency: { code: 'NGN', exponent: 2 } }

it.each([
  [312_300, 'Advance left: ₦3,123.00\nEnough for 6.246 kg'],
  [24_524_460, 'Advance left: ₦245,244.60\nEnough for 490 kg'],
  [0, 'Advance used up. The driver must pay cash.'],
])('describes funds of %i', (availableMinor, expectedText) => {
  expect(formatAvailableFunds({ name: 'Metro Cabs', kind: 'advance', availableMinor }, CONTEXT)).toBe(expectedText)
})
