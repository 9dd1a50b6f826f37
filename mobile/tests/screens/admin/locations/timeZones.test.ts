import { findTimeZone, parseZonedTime, searchTimeZones } from '@/screens/admin/locations/timeZones'

it.each([
  ['  NIGERIA ', 'Africa/Lagos'],
  ['abuja', 'Africa/Lagos'],
  ['Delhi, India', 'Asia/Kolkata'],
  ['yaounde', 'Africa/Douala'],
  ['America/New_York', 'America/New_York'],
])('searches %j and finds %s', (searchText, expectedName) => {
  expect(searchTimeZones(searchText).map(({ name }) => name)).toEqual([expectedName])
})

it('ranks a country above zones that only share its prefix', () => {
  expect(searchTimeZones('india')[0]?.name).toBe('Asia/Kolkata')
})

it('resolves a deprecated alias to the current name', () => {
  expect(findTimeZone('Asia/Calcutta')?.name).toBe('Asia/Kolkata')
})

it('parses a time in the given zone', () => {
  expect(parseZonedTime('2027-02-01', '00:00', 'Asia/Kolkata')).toEqual(new Date('2027-01-31T18:30:00Z'))
})

it('refuses a time that daylight saving skips', () => {
  expect(parseZonedTime('2027-03-14', '02:30', 'America/New_York')).toBeNull()
})
