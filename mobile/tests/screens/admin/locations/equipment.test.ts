import { isLabelUsed, suggestArmLabel, suggestDispenserLabel } from '@/screens/admin/locations/equipment'

it.each([
  [[], 'Dispenser 1'],
  [['Dispenser 1', 'dispenser 2'], 'Dispenser 3'],
  [['North', 'Dispenser 2'], 'Dispenser 1'],
])('suggests an unused dispenser label after %j', (labels, expectedLabel) => {
  expect(suggestDispenserLabel(labels.map((label) => ({ label })))).toBe(expectedLabel)
})

it('suggests the first unused arm letter', () => {
  expect(suggestArmLabel([{ label: 'Arm A' }, { label: 'Arm C' }])).toBe('Arm B')
})

it('ignores letter case and repeated spaces when it compares labels', () => {
  expect(isLabelUsed('arm  a', [{ label: 'Arm A' }])).toBe(true)
})
