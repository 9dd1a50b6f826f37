import { buildCashCountSchema, describeDifference, previewDifferenceMinor } from '@/utils/cashCount'

const NAIRA = { code: 'NGN', exponent: 2 }

const parseCount = (values: object) =>
  buildCashCountSchema(525_000, NAIRA).safeParse({ cashCountedMinor: '', slipsMinor: '', note: '', ...values })

it.each([
  [0, 'Balanced'],
  [-1, '₦0.01 short'],
  [50_000, '₦500.00 over'],
])('describes a difference of %d as %s', (differenceMinor, expected) => {
  expect(describeDifference(differenceMinor, NAIRA).text).toBe(expected)
})

it.each([
  ['5,000', '250', 0],
  ['5000', '', -25_000],
  ['', '5250', null],
  ['5000', '2,5', null],
])('previews cash %j and slips %j as %j', (cashCountedMinor, slipsMinor, expected) => {
  expect(previewDifferenceMinor({ cashCountedMinor, slipsMinor }, 525_000, NAIRA)).toBe(expected)
})

it('accepts a balanced count of slips only, without a note', () => {
  const result = parseCount({ cashCountedMinor: '0', slipsMinor: '5,250.00' })

  expect(result.data).toEqual({ cashCountedMinor: 0, slipsMinor: 525_000, note: null })
})

it.each([
  [{ slipsMinor: '5250' }, 'cashCountedMinor'],
  [{ cashCountedMinor: '52,50' }, 'cashCountedMinor'],
  [{ cashCountedMinor: '5000', note: '  ' }, 'note'],
  [{ cashCountedMinor: '5250', note: 'x'.repeat(501) }, 'note'],
])('refuses invalid count %# at one field', (values, field) => {
  expect(parseCount(values).error?.issues).toMatchObject([{ path: [field] }])
})
