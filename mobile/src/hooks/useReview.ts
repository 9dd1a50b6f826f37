import type { ListVehiclesResponse } from '@/services/generated'

import type { PagedQuery } from './usePagedQuery'
import { useVehicleCounts, useVehicleList } from './useVehicles'

/** The pending vehicles of all the user's locations, oldest first. */
export const usePendingQueue = (): PagedQuery<ListVehiclesResponse> =>
  useVehicleList({ status: 'pending' }, { isPersisted: true })

export const usePendingCount = (): { count: number | undefined; refetch: () => Promise<unknown> } => {
  const { data, refetch } = useVehicleCounts({}, { isPersisted: true })
  return { count: data?.pending, refetch }
}
