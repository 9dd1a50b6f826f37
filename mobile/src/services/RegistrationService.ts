import * as api from './generated'
import { client } from './generated/client.gen'
import { getAuthHeaders } from './SessionService'

const CREATE_TIMEOUT_MS = 30_000
/** Enough for a shrunk photo of 400 KB at 30 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000

/** `isReplay` means that `body.clientKey` already had a vehicle, which is returned unchanged. */
export const createVehicle = async (
  body: api.VehicleCreate,
  signal: AbortSignal,
): Promise<{ vehicle: api.VehicleDetail; isReplay: boolean }> => {
  const { data, status } = await api.createVehicle({ body, signal, timeout: CREATE_TIMEOUT_MS })
  return { vehicle: data, isReplay: status === 200 }
}

export const getRegNumberAvailability = async (
  query: api.GetRegNumberAvailabilityData['query'],
): Promise<api.RegNumberAvailability> => (await api.getRegNumberAvailability({ query })).data

interface UploadOptions {
  signal: AbortSignal
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void
}

/** Bypasses the generated function, which would serialise React Native's file part as JSON. */
export const uploadPhoto = async (
  vehicleId: string,
  body: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<api.VehicleDetail> => {
  const response = await client.post<api.UploadVehiclePhotoResponses, api.UploadVehiclePhotoErrors, true>({
    url: '/vehicles/{vehicle_id}/photos' satisfies api.UploadVehiclePhotoData['url'],
    path: { vehicle_id: vehicleId },
    headers: getAuthHeaders(),
    body,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })
  return response.data
}

export const deletePhoto = async (vehicleId: string, photoUrl: string): Promise<api.VehicleDetail> => {
  const photoId = photoUrl.slice(photoUrl.lastIndexOf('/') + 1)
  return (await api.deleteVehiclePhoto({ path: { vehicle_id: vehicleId, photo_id: photoId } })).data
}
