import * as api from './generated'

export const listAuditLog = async (query: api.ListAuditLogData['query']): Promise<api.ListAuditLogResponse> =>
  (await api.listAuditLog({ query })).data

export const listActivity = async (query: api.ListActivityData['query']): Promise<api.ListActivityResponse> =>
  (await api.listActivity({ query })).data

export const listVehicleHistory = async (
  vehicleId: string,
  cursor: string | null,
): Promise<api.ListVehicleHistoryResponse> =>
  (await api.listVehicleHistory({ path: { vehicle_id: vehicleId }, query: { cursor } })).data
