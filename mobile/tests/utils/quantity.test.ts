import { formatKilograms, parseKilograms } from '@/utils/quantity'

it.each([
  ['10.5', '10.5'],
  ['10,5', '10.5'],
  [' 010.500 KG ', '10.5'],
  [',5', '0.5'],
  ['4.', '4'],
])('parses the quantity %j', (text, kilograms) => {
  expect(parseKilograms(text)).toEqual({ kilograms })
})

it.each([
  ['', 'empty'],
  ['1,2.3', 'malformed'],
  ['-1', 'malformed'],
  ['1 0', 'malformed'],
  ['1.2345', 'tooManyDecimals'],
])('refuses the quantity %j as %s', (text, error) => {
  expect(parseKilograms(text)).toEqual({ error })
})

it('formats kilograms with grouping and without trailing zeros', () => {
  expect(formatKilograms('19721.500')).toBe('19,721.5 kg')
})
