import { formatUserLocations } from '@/utils/locationNames'

import { FakeStore } from '../../../dev/fake/FakeStore'

it('marks a closed location', () => {
  const { location } = new FakeStore()
  const locations = [location, { ...location, name: 'Lekki', active: false }]

  expect(formatUserLocations({ role: 'filler', locations })).toBe('Ikeja Station, Lekki (closed)')
})
