import type { Photos } from '@/device/Device'
import { type Draft, getDraft, removeDraft, setPickerDraftId, updateDraft, useDraftStore } from '@/stores/draftStore'
import { getChanges } from '@/utils/changes'
import type { PhotoListUpdater } from '@/utils/formPhotos'

import type { VehicleDetail } from './generated'
import { deletePhotoFiles, syncPhotos, type UploadContext } from './photoSync'
import * as RegistrationService from './RegistrationService'
import type { VehicleFields } from './vehicleFormRules'
import * as VehicleService from './VehicleService'

export const buildPhotoUpdater =
  (draftId: string): PhotoListUpdater =>
  (update) =>
    updateDraft(draftId, ({ photos }) => ({ photos: update(photos) }))

export const deleteDraft = async (draft: Draft, photoFiles: Photos): Promise<void> => {
  await removeDraft(draft.id)
  deletePhotoFiles(photoFiles, draft.photos)
}

/** Creates the draft's vehicle, or continues with the one that an earlier attempt created, then deletes the draft. */
export const submitDraft = async (
  draft: Draft,
  fields: VehicleFields,
  context: UploadContext,
): Promise<VehicleDetail> => {
  await updateDraft(draft.id, ({ sentFields }) => ({ sentFields: [...sentFields, fields] }))
  const body = { ...fields, clientKey: draft.id, tagCode: draft.tag.code }
  const { vehicle: createdVehicle, isReplay } = await RegistrationService.createVehicle(body, context.signal)
  const { id, version, locationId } = createdVehicle
  await updateDraft(draft.id, () => ({ vehicleId: id }))

  // A replay ignores its body. Sending only the edits made between attempts preserves other users' changes.
  const edits = { ...getChanges(fields, ...draft.sentFields), locationId, version }
  const editedVehicle = isReplay ? await VehicleService.updateVehicle(id, edits) : createdVehicle

  const updatePhotos = buildPhotoUpdater(draft.id)
  const vehicle = await syncPhotos(editedVehicle, { ...context, photos: draft.photos, updatePhotos })
  await deleteDraft(draft, context.photoFiles)
  return vehicle
}

/** Returns the draft whose picker was open when Android terminated the app, with the picked photo added. */
export const recoverPickerDraft = async (photoFiles: Photos): Promise<Draft | undefined> => {
  const draftId = useDraftStore.getState().pickerDraftId
  if (draftId === null) {
    return undefined
  }
  try {
    const fileName = await photoFiles.recoverPendingPhoto()
    if (fileName) {
      await buildPhotoUpdater(draftId)((photos) => [...photos, { fileName }])
    }
  } finally {
    await setPickerDraftId(null)
  }
  return getDraft(useDraftStore.getState(), draftId)
}
