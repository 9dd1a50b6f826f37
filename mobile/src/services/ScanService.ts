import * as api from './generated'

export const scanVehicle = async (query: api.ScanVehicleData['query']): Promise<api.VehicleScan> =>
  (await api.scanVehicle({ query })).data

export const scanArm = async (query: api.ScanArmData['query']): Promise<api.ArmScan> =>
  (await api.scanArm({ query })).data
