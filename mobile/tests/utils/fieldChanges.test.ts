import { formatFieldChange } from '@/utils/fieldChanges'

const NAIRA = { code: 'NGN', exponent: 2 }

it.each([
  ['role', 'entry', 'filler', 'Role', 'Entry Boy', 'Filler Boy'],
  ['status', 'approved', 'pending', 'Status', 'Approved', 'Pending'],
  ['status', 'active', 'disabled', 'Status', 'Active', 'Disabled'],
  ['active', true, false, 'Status', 'Active', 'Inactive'],
  ['type', 'car', 'tricycle', 'Type', 'Car', 'Tricycle'],
  ['creditLimitMinor', 0, 525_000, 'Credit limit', '₦0.00', '₦5,250.00'],
  ['cylinderKg', '14.000', '16.5', 'Cylinder capacity', '14 kg', '16.5 kg'],
  ['cylinderTestDueOn', null, '2029-03-14', 'Cylinder test due', 'None', '14 Mar 2029'],
  ['locations', [], ['Ikeja', 'Lekki'], 'Locations', 'all locations', 'Ikeja, Lekki'],
  ['tag', '7K4M92QD', '4TX18MB2', 'Tag', '7K4M-92QD', '4TX1-8MB2'],
  ['ownerName', 'car', '<b>A & B</b>', 'Owner', 'car', '<b>A & B</b>'],
  ['fieldOfLaterRelease', 'a', 'b', 'Other detail', 'a', 'b'],
])('formats a change of %s from %j to %j', (field, oldValue, newValue, label, oldText, newText) => {
  expect(formatFieldChange({ field, oldValue, newValue }, NAIRA)).toEqual({ label, oldText, newText })
})
