import { useQueryClient } from '@tanstack/react-query'

import { isConnectionError } from '@/services/ApiError'
import type { ArmScan, VehicleScan } from '@/services/generated'
import { PERSISTED_QUERY } from '@/services/queryPersistence'
import * as ScanService from '@/services/ScanService'

export interface ScanLookup<Scan> {
  scan: Scan
  /** When the scan was fetched, if the server did not answer and it comes from the cache. */
  cachedAt: number | null
}

interface ScanLookups {
  /** An Admin passes no `locationId`. */
  lookUpVehicle: (scannedCode: string, locationId?: string) => Promise<ScanLookup<VehicleScan>>
  lookUpArm: (scannedCode: string, locationId: string) => Promise<ScanLookup<ArmScan>>
}

/** Each lookup is one request. Offline, it returns the last result for that code and location. */
export const useScanLookup = (): ScanLookups => {
  const queryClient = useQueryClient()

  const fetchScan = async <Query, Scan>(
    query: Query,
    sendRequest: (query: Query) => Promise<Scan>,
  ): Promise<ScanLookup<Scan>> => {
    const queryKey = ['scans', query] as const
    try {
      const scan = await queryClient.fetchQuery({ queryKey, queryFn: () => sendRequest(query), ...PERSISTED_QUERY })
      return { scan, cachedAt: null }
    } catch (error) {
      const cachedState = queryClient.getQueryState<Scan>(queryKey)
      if (!isConnectionError(error) || cachedState?.data === undefined) {
        throw error
      }
      return { scan: cachedState.data, cachedAt: cachedState.dataUpdatedAt }
    }
  }

  return {
    lookUpVehicle: (scannedCode, locationId) => fetchScan({ scannedCode, locationId }, ScanService.scanVehicle),
    lookUpArm: (scannedCode, locationId) => fetchScan({ scannedCode, locationId }, ScanService.scanArm),
  }
}
