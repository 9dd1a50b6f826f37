import { getErrorCode } from './ApiError'
import * as api from './generated'

export const listVehicles = async (query: api.ListVehiclesData['query']): Promise<api.ListVehiclesResponse> =>
  (await api.listVehicles({ query })).data

export const countVehicles = async (query: api.CountVehiclesData['query']): Promise<api.VehicleCounts> =>
  (await api.countVehicles({ query })).data

export const getVehicle = async (vehicleId: string): Promise<api.VehicleDetail> =>
  (await api.getVehicle({ path: { vehicle_id: vehicleId } })).data

export const updateVehicle = async (vehicleId: string, body: api.VehicleUpdate): Promise<api.VehicleDetail> =>
  (await api.updateVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const approveVehicle = async (vehicleId: string, body: api.VehicleVersionRequest): Promise<api.VehicleDetail> =>
  (await api.approveVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const rejectVehicle = async (vehicleId: string, body: api.VehicleReasonRequest): Promise<api.VehicleDetail> =>
  (await api.rejectVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const resubmitVehicle = async (vehicleId: string, body: api.VehicleVersionRequest): Promise<api.VehicleDetail> =>
  (await api.resubmitVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const suspendVehicle = async (vehicleId: string, body: api.VehicleReasonRequest): Promise<api.VehicleDetail> =>
  (await api.suspendVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const reinstateVehicle = async (
  vehicleId: string,
  body: api.VehicleVersionRequest,
): Promise<api.VehicleDetail> => (await api.reinstateVehicle({ path: { vehicle_id: vehicleId }, body })).data

export const replaceVehicleTag = async (vehicleId: string, body: api.VehicleTagRequest): Promise<api.VehicleDetail> =>
  (await api.replaceVehicleTag({ path: { vehicle_id: vehicleId }, body })).data

export const isStaleVersionError = (error: unknown): boolean => getErrorCode(error) === 'stale_version'
