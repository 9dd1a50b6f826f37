import { buildFillQuantitySchema, calculateAffordableKg, calculateMaxQuantityKg } from '@/utils/fillQuantity'

it.each([
  ['14.000', '15.4'],
  ['3', '3.3'],
  ['1.009', '1.109'],
])('limits a %s kg cylinder to %s kg', (cylinderKg, expected) => {
  expect(calculateMaxQuantityKg(cylinderKg)).toBe(expected)
})

it.each([
  [300_000, 50_000, '6'],
  [200_000, 30_000, '6.666'],
  [795_000, 50_000, '15.9'],
  [849_950, 50_000, '16'],
])(
  'converts funds of %i at a price of %i to %s kg for a 14 kg cylinder',
  (availableMinor, pricePerKgMinor, expected) => {
    expect(calculateAffordableKg(availableMinor, pricePerKgMinor, '14')).toBe(expected)
  },
)

it.each([
  ['15.4', '15.4'],
  ['10,5', '10.5'],
  ['.001', '0.001'],
])('accepts the quantity %s', (text, expected) => {
  expect(buildFillQuantitySchema('15.4').parse(text)).toBe(expected)
})

it.each([
  ['', 'Enter the weight in kg.'],
  ['0.000', 'Enter more than 0 kg.'],
  ['15.401', 'This cylinder takes at most 15.4 kg.'],
  ['1.2345', 'Use at most 3 decimal places.'],
])('refuses the quantity "%s"', (text, expected) => {
  expect(buildFillQuantitySchema('15.4').safeParse(text).error?.issues).toMatchObject([{ message: expected }])
})
