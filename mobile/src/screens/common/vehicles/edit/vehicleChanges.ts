import type { FieldChange, Role, VehicleSummary } from '@/services/generated'
import { getVehicleFields, type VehicleFields, type VehicleFormValues } from '@/services/vehicleFormRules'

const ADMIN_REVIEWED_FIELDS = ['regNumber', 'cylinderKg'] as const
const REGISTRAR_REVIEWED_FIELDS = [...ADMIN_REVIEWED_FIELDS, 'cylinderTestDueOn', 'accountId'] as const

/** Returns the form fields in `changes` that invalidate an approval when a user with `role` changes them. */
export const listReviewedChanges = (changes: Partial<VehicleFields>, role: Role): (keyof VehicleFormValues)[] =>
  (role === 'admin' ? ADMIN_REVIEWED_FIELDS : REGISTRAR_REVIEWED_FIELDS)
    .filter((name) => name in changes)
    .map((name) => (name === 'accountId' ? 'account' : name))

const getDisplayedValues = (vehicle: VehicleSummary): Record<string, string | null> => {
  const { locationId: _locationId, accountId: _accountId, ...fields } = getVehicleFields(vehicle)
  return { status: vehicle.status, ...fields, location: vehicle.locationName, account: vehicle.accountName }
}

/** Returns the differences between two versions of a vehicle, named as in the audit log. */
export const listFieldChanges = (oldVehicle: VehicleSummary, newVehicle: VehicleSummary): FieldChange[] => {
  const oldValues = getDisplayedValues(oldVehicle)
  return Object.entries(getDisplayedValues(newVehicle))
    .map(([field, newValue]) => ({ field, oldValue: oldValues[field] ?? null, newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue)
}
