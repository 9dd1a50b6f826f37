import { useQueryClient } from '@tanstack/react-query'

import type { ArmScan, VehicleScan } from '@/services/generated'
import { fetchScan, type ScanLookup } from '@/services/scanCache'
import * as ScanService from '@/services/ScanService'

export type { ScanLookup }

interface ScanLookups {
  /** An Admin passes no `locationId`. */
  lookUpVehicle: (scannedCode: string, locationId?: string) => Promise<ScanLookup<VehicleScan>>
  lookUpArm: (scannedCode: string, locationId: string) => Promise<ScanLookup<ArmScan>>
}

/** Each lookup is one request. Offline, it returns the last result for that code and location. */
export const useScanLookup = (): ScanLookups => {
  const queryClient = useQueryClient()

  return {
    lookUpVehicle: (scannedCode, locationId) =>
      fetchScan(queryClient, { scannedCode, locationId }, ScanService.scanVehicle),
    lookUpArm: (scannedCode, locationId) => fetchScan(queryClient, { scannedCode, locationId }, ScanService.scanArm),
  }
}
