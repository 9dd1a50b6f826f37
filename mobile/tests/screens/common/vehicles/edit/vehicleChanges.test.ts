import { listReviewedChanges } from '@/screens/common/vehicles/edit/vehicleChanges'

it.each([
  ['admin', ['cylinderKg']],
  ['registrar', ['cylinderKg', 'cylinderTestDueOn', 'account']],
] as const)('lists the changes by role=%s that need a review', (role, expectedNames) => {
  const changes = { ownerName: 'Ada Obi', cylinderKg: '16', cylinderTestDueOn: null, accountId: null }

  expect(listReviewedChanges(changes, role)).toEqual(expectedNames)
})
