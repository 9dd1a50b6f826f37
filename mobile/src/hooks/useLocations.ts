import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ListLocationsData, ListLocationsResponse, ListPricesResponse, LocationDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'

import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useLocationList = (filters: ListLocationsData['query']): PagedQuery<ListLocationsResponse> =>
  usePagedQuery({
    queryKey: ['locations', 'list', filters],
    fetchPage: (cursor) => LocationService.listLocations({ ...filters, cursor }),
  })

/** Sends no request without `locationId`. */
export const useLocation = (locationId: string | undefined): UseQueryResult<LocationDetail> =>
  useQuery({
    queryKey: ['locations', 'detail', locationId],
    queryFn: locationId ? () => LocationService.getLocation(locationId) : skipToken,
  })

export const usePriceHistory = (locationId: string): PagedQuery<ListPricesResponse> =>
  usePagedQuery({
    queryKey: ['locations', 'prices', locationId],
    fetchPage: (cursor) => LocationService.listPrices(locationId, cursor),
  })
