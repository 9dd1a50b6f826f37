import { matchesVehicleSearch } from '@/utils/vehicleText'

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
