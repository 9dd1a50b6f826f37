import { buildEmptyValues, vehicleFormSchema } from '@/services/vehicleFormRules'

const VALID_VALUES = {
  ...buildEmptyValues('location-1'),
  regNumber: 'ABC-123',
  makeModel: 'Toyota Corolla',
  cylinderKg: '14',
  ownerName: 'Metro Cabs Ltd',
  ownerPhone: '08000000117',
}

it.each([
  ['regNumber', ' abc – 123 ', 'ABC-123'],
  ['regNumber', 'a b 1', 'AB1'],
  ['regNumber', 'ABCD-1234-EF', 'ABCD-1234-EF'],
  ['ownerPhone', '+234 (800) 000-0117', '+2348000000117'],
  ['ownerPhone', '\u202a0012345\u202c', '0012345'],
  ['cylinderKg', '1', '1'],
  ['cylinderKg', '200,0 kg', '200'],
  ['ownerName', '  Ada Obi ', 'Ada Obi'],
])('reads %s %j as %j', (name, text, expectedValue) => {
  expect(vehicleFormSchema.parse({ ...VALID_VALUES, [name]: text })).toHaveProperty(name, expectedValue)
})

it.each([
  ['regNumber', ' ', 'Enter the number on the plate.'],
  ['regNumber', 'AB', 'Use 3 to 12 letters, digits or hyphens.'],
  ['regNumber', 'ABCD-1234-EFG', 'Use 3 to 12 letters, digits or hyphens.'],
  ['regNumber', 'ABC/123', 'Use 3 to 12 letters, digits or hyphens.'],
  ['regNumber', '---', 'Include a letter or a digit.'],
  ['ownerPhone', '123456', 'Use 7 to 15 digits.'],
  ['ownerPhone', '1234567890123456', 'Use 7 to 15 digits.'],
  ['cylinderKg', '0.999', 'Enter 1 to 200 kg.'],
  ['cylinderKg', '200.001', 'Enter 1 to 200 kg.'],
  ['cylinderKg', '1,2.3', 'Use digits and one decimal mark, such as 10.5.'],
  ['makeModel', 'x'.repeat(121), 'Use at most 120 characters.'],
])('refuses %s %j', (name, text, message) => {
  const { error } = vehicleFormSchema.safeParse({ ...VALID_VALUES, [name]: text })

  expect(error?.issues[0]).toMatchObject({ path: [name], message })
})
