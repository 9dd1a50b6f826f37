import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import { useCurrentUser } from '@/hooks/useSession'
import { useVehicle } from '@/hooks/useVehicles'
import type { VehicleDetail } from '@/services/generated'

interface VehicleSnapshot {
  query: UseQueryResult<VehicleDetail>
  vehicle: VehicleDetail | undefined
  /** True when the server has a newer version than `vehicle`. */
  isStale: boolean
  reloadVehicle: () => Promise<void>
}

/** Keeps the version that the reviewer opened until `reloadVehicle`, whatever is refetched meanwhile. */
export const useVehicleSnapshot = (vehicleId: string): VehicleSnapshot => {
  const userId = useCurrentUser().id
  const query = useVehicle(vehicleId)
  const latest = query.data
  const [snapshot, setSnapshot] = useState<VehicleDetail>()

  // A cached copy from an earlier visit may be outdated, so the snapshot waits for the first response.
  if (!snapshot && latest && query.isFetchedAfterMount) {
    setSnapshot(latest)
  }
  // A refetch after a lost response finds the reviewer's own decision, which is not a conflict.
  const isOwnDecision = latest?.status !== 'pending' && latest?.reviewedBy === userId
  const vehicle = snapshot && isOwnDecision ? latest : snapshot

  const reloadVehicle = async (): Promise<void> => setSnapshot((await query.refetch()).data)

  return { query, vehicle, isStale: vehicle?.version !== latest?.version, reloadVehicle }
}
