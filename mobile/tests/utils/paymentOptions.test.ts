import { buildPaymentOption, buildPaymentOptions } from '@/utils/paymentOptions'

const currency = { code: 'NGN', exponent: 2 }
const account = { name: 'Metro Cabs', kind: 'advance', availableMinor: 300_000 } as const

it('offers only cash without an account', () => {
  const options = buildPaymentOptions({ account: null, amountMinor: 100, currency })

  expect(options.filter(({ disabled }) => !disabled)).toMatchObject([{ value: 'cash' }])
})

it.each([
  [null, false],
  [300_000, false],
  [300_001, true],
])('with funds of 300000 and an amount of %s, sets disabled=%s', (amountMinor, expected) => {
  expect(buildPaymentOption('advance', { account, amountMinor, currency }).disabled).toBe(expected)
})

it('names the missing kind of account', () => {
  expect(buildPaymentOption('credit', { account, amountMinor: 100, currency })).toMatchObject({
    disabled: true,
    description: 'This vehicle has no credit account',
  })
})
