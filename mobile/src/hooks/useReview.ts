import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'

import type { ListVehiclesResponse, VehicleDetail } from '@/services/generated'

import type { PagedQuery } from './usePagedQuery'
import { useCurrentUser } from './useSession'
import { useVehicle, useVehicleCounts, useVehicleList } from './useVehicles'

/** The pending vehicles of all the user's locations, oldest first. */
export const usePendingQueue = (): PagedQuery<ListVehiclesResponse> =>
  useVehicleList({ status: 'pending' }, { isPersisted: true })

export const usePendingCount = (): { count: number | undefined; refetch: () => Promise<unknown> } => {
  const { data, refetch } = useVehicleCounts({}, { isPersisted: true })
  return { count: data?.pending, refetch }
}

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
