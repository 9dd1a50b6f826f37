import { zPasswordUpdate } from '@/services/generated/zod.gen'
import { buildPasswordSchema, emailSchema } from '@/utils/credentialSchemas'

const passwordSchema = buildPasswordSchema(zPasswordUpdate.shape.newPassword, 'Too short.')

it.each([
  [' Filler@Example.com ', 'filler@example.com'],
  ['josé+gate@mail.example.com', 'josé+gate@mail.example.com'],
])('accepts the email %j', (text, expectedEmail) => {
  expect(emailSchema.parse(text)).toBe(expectedEmail)
})

it.each(['filler', 'filler@example', 'filler@example,com', 'fil ler@example.com', 'filler@example.com.'])(
  'asks for a full address instead of %j',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toMatch(/full address/)
  },
)

it('keeps the spaces around a password', () => {
  expect(passwordSchema.parse(' two words ')).toBe(' two words ')
})

it.each([
  [9, 'Too short.'],
  [129, 'Use at most 128 characters.'],
])('refuses a password of %i characters', (length, expectedMessage) => {
  expect(passwordSchema.safeParse('x'.repeat(length)).error?.issues[0]?.message).toBe(expectedMessage)
})
