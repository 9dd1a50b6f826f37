import { formatPhone, matchesVehicleSearch } from '@/utils/vehicleText'

const VEHICLE = { regNumber: 'fst-118-aa', ownerName: 'Metro Cabs Ltd', ownerPhone: '0800 000 0117' }

it.each([
  ['', true],
  ['FST 118', true],
  ['metro', true],
  ['000-0117', true],
  ['-', false],
  ['KJA', false],
])('matches the search text %j: %s', (searchText, isMatch) => {
  expect(matchesVehicleSearch(VEHICLE, searchText)).toBe(isMatch)
})

it.each([
  ['1234567', '123 4567'],
  ['08000000142', '0800 000 0142'],
  ['+2348000000142', '+234 800 000 0142'],
  ['+919800000142', '+91 980 000 0142'],
])('groups the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText)
})
