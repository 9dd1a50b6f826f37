import type { Photos } from '@/device/Device'
import {
  type FormPhoto,
  getRemovedUrls,
  getUnknownUrls,
  getUnsentFileNames,
  getVisiblePhotos,
  type PhotoListUpdater,
  updatePhoto,
} from '@/utils/formPhotos'

import type { VehicleDetail } from './generated'
import * as RegistrationService from './RegistrationService'

export interface UploadProgress {
  fileName: string
  /** From 0 to 1. */
  fraction: number
}

export interface UploadContext {
  photoFiles: Photos
  signal: AbortSignal
  onProgress: (progress: UploadProgress) => void
}

export interface PhotoSync extends UploadContext {
  photos: FormPhoto[]
  /** Records each finished step, so that a retry continues after it. */
  updatePhotos: PhotoListUpdater
}

export const deletePhotoFiles = (photoFiles: Photos, photos: FormPhoto[]): void => {
  for (const { fileName } of photos) {
    if (fileName) {
      photoFiles.deletePhoto(fileName)
    }
  }
}

/** Applies the form's photo changes to `initialVehicle`. Deletions come first, because of the photo limit. */
export const syncPhotos = async (
  initialVehicle: VehicleDetail,
  { photos, updatePhotos, photoFiles, signal, onProgress }: PhotoSync,
): Promise<VehicleDetail> => {
  let vehicle = initialVehicle
  for (const url of getRemovedUrls(photos, vehicle.photoUrls)) {
    vehicle = await RegistrationService.deletePhoto(vehicle.id, url)
  }
  await updatePhotos(getVisiblePhotos)

  for (const fileName of getUnsentFileNames(photos)) {
    onProgress({ fileName, fraction: 0 })
    await updatePhotos((current) => updatePhoto(current, { fileName }, { isUploadStarted: true }))
    // The server stores identical bytes once, so an unconfirmed upload is safe to repeat.
    vehicle = await RegistrationService.uploadPhoto(vehicle.id, await photoFiles.buildUploadBody(fileName), {
      signal,
      onProgress: (fraction) => onProgress({ fileName, fraction }),
    })
    const { photoUrls } = vehicle
    await updatePhotos((current) =>
      updatePhoto(current, { fileName }, { url: getUnknownUrls(current, photoUrls).at(-1) }),
    )
  }
  return vehicle
}
