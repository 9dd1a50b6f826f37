import {
  buildCorrectionConfirmation,
  buildCorrectionSchema,
  type CorrectionContext,
  previewAmountMinor,
} from '@/screens/common/receipts/fillCorrection'

import { buildReceipt } from '../../../support/buildReceipt'

const CONTEXT: CorrectionContext = {
  receipt: buildReceipt(),
  options: { maxQuantityKg: '15.400', accountKind: 'advance', accountName: 'Metro Cabs', availableMinor: 300_000 },
  currency: { code: 'NGN', exponent: 2 },
}
const UNCHANGED_INPUT = {
  mode: 'replace',
  quantityKg: '10.5',
  pricePerKgMinor: '500.00',
  paymentType: 'cash',
  reason: 'Typo',
}

const parseCorrection = (values: object) => buildCorrectionSchema(CONTEXT).safeParse({ ...UNCHANGED_INPUT, ...values })

it('accepts a replacement that uses all the funds', () => {
  expect(parseCorrection({ quantityKg: '6,0', paymentType: 'advance' }).data).toEqual({
    reason: 'Typo',
    replacement: { quantityKg: '6', pricePerKgMinor: 50_000, paymentType: 'advance' },
  })
})

it('ignores the replacement fields of a plain void', () => {
  expect(parseCorrection({ mode: 'void', quantityKg: 'abc' }).data).toEqual({ reason: 'Typo', replacement: null })
})

it.each([
  [{ quantityKg: '10.50' }, 'quantityKg'],
  [{ quantityKg: '15.401' }, 'quantityKg'],
  [{ quantityKg: '1,2.3' }, 'quantityKg'],
  [{ pricePerKgMinor: '' }, 'pricePerKgMinor'],
  [{ quantityKg: '6.001', paymentType: 'advance' }, 'quantityKg'],
  [{ paymentType: 'credit' }, 'quantityKg'],
  [{ mode: 'void', reason: ' ' }, 'reason'],
])('refuses %j at %s', (values, field) => {
  expect(parseCorrection(values).error?.issues).toMatchObject([{ path: [field] }])
})

it.each([
  ['8.29', '76.50', 63_419],
  ['', '500', null],
])('previews %j kg at %j as %j', (quantityKg, pricePerKgMinor, expected) => {
  expect(previewAmountMinor({ quantityKg, pricePerKgMinor }, CONTEXT)).toBe(expected)
})

it.each([
  [null, '₦5,250.00'],
  [{ quantityKg: '4', pricePerKgMinor: 50_000, paymentType: 'cash' }, '₦2,000.00'],
] as const)('names the receipt and the amount when it confirms replacement %j', (replacement, expectedAmount) => {
  const { message } = buildCorrectionConfirmation({ reason: 'Typo', replacement }, CONTEXT)

  expect(message).toContain(CONTEXT.receipt.receiptNo)
  expect(message).toContain(expectedAmount)
})
