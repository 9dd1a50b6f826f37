import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import type {
  CountVehiclesData,
  ListVehiclesData,
  ListVehiclesResponse,
  VehicleCounts,
  VehicleDetail,
} from '@/services/generated'
import { PERSISTED_QUERY } from '@/services/queryPersistence'
import * as VehicleService from '@/services/VehicleService'

import { type ApiMutation, useApiMutation } from './useApiMutation'
import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useVehicleList = (
  filters: ListVehiclesData['query'],
  { isPersisted = false } = {},
): PagedQuery<ListVehiclesResponse> =>
  usePagedQuery({
    queryKey: ['vehicles', 'list', filters],
    fetchPage: (cursor) => VehicleService.listVehicles({ ...filters, cursor }),
    isPersisted,
  })

export const useVehicleCounts = (
  filters: CountVehiclesData['query'],
  { isPersisted = false } = {},
): UseQueryResult<VehicleCounts> =>
  useQuery({
    queryKey: ['vehicles', 'counts', filters],
    queryFn: () => VehicleService.countVehicles(filters),
    ...(isPersisted && PERSISTED_QUERY),
  })

export const useVehicle = (vehicleId: string): UseQueryResult<VehicleDetail> =>
  useQuery({ queryKey: ['vehicles', 'detail', vehicleId], queryFn: () => VehicleService.getVehicle(vehicleId) })

/** A write whose response replaces the cached vehicle, so the next write carries the new `version`. */
export const useVehicleMutation = <Input>(
  sendRequest: (input: Input) => Promise<VehicleDetail>,
): ApiMutation<VehicleDetail, Input> => {
  const queryClient = useQueryClient()
  return useApiMutation(
    async (input: Input) => {
      const vehicle = await sendRequest(input)
      queryClient.setQueryData(['vehicles', 'detail', vehicle.id], vehicle)
      return vehicle
    },
    ['vehicle'],
  )
}
