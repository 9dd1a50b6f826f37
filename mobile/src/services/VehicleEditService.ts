import { getChanges, hasChanges } from '@/utils/changes'

import type { VehicleDetail } from './generated'
import { type PhotoSync, syncPhotos } from './photoSync'
import { getVehicleFields, type VehicleFields } from './vehicleFormRules'
import * as VehicleService from './VehicleService'

interface VehicleEdit {
  /** The vehicle as the user saw it. */
  seenVehicle: VehicleDetail
  fields: VehicleFields
  /** The fields of each failed attempt, which may have been saved in part. */
  sentFields: VehicleFields[]
}

/** Returns the current version if the user's own attempts explain it, and otherwise the stale one. */
const fetchResumeVersion = async (seenVehicle: VehicleDetail, knownFields: VehicleFields[]): Promise<number> => {
  const vehicle = await VehicleService.getVehicle(seenVehicle.id)
  const hasKnownFields = knownFields.some((fields) => !hasChanges(fields, getVehicleFields(vehicle)))
  return hasKnownFields && vehicle.reviewedAt === seenVehicle.reviewedAt ? vehicle.version : seenVehicle.version
}

/** Saves the fields, then the photos, and submits a rejected vehicle again. */
export const saveVehicleEdit = async (
  { seenVehicle, fields, sentFields }: VehicleEdit,
  photoSync: PhotoSync,
): Promise<VehicleDetail> => {
  const knownFields = [getVehicleFields(seenVehicle), ...sentFields]
  const version = sentFields.length > 0 ? await fetchResumeVersion(seenVehicle, knownFields) : seenVehicle.version
  // Sent even without changed fields, because the photo routes do not check `version`.
  const updatedVehicle = await VehicleService.updateVehicle(seenVehicle.id, {
    ...getChanges(fields, ...knownFields),
    version,
  })
  const vehicle = await syncPhotos(updatedVehicle, photoSync)
  return updatedVehicle.status === 'rejected'
    ? VehicleService.resubmitVehicle(vehicle.id, { version: vehicle.version })
    : vehicle
}
