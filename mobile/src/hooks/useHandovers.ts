import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import type {
  CashHandoverDetail,
  ListCashHandoversData,
  ListCashHandoversResponse,
  PendingHandover,
} from '@/services/generated'
import * as HandoverService from '@/services/HandoverService'
import { PERSISTED_QUERY } from '@/services/queryPersistence'
import type { CashCount } from '@/utils/cashCount'

import { type IdempotentMutation, useIdempotentMutation } from './useIdempotentMutation'
import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useHandoverList = (
  filters: ListCashHandoversData['query'],
  { isPersisted = false } = {},
): PagedQuery<ListCashHandoversResponse> =>
  usePagedQuery({
    queryKey: ['handovers', 'list', filters],
    fetchPage: (cursor) => HandoverService.listHandovers({ ...filters, cursor }),
    isPersisted,
  })

export const usePendingHandovers = (locationId: string | undefined): UseQueryResult<PendingHandover[]> =>
  useQuery({
    queryKey: ['handovers', 'pending', { locationId }],
    queryFn: () => HandoverService.listPendingHandovers({ locationId }),
    ...PERSISTED_QUERY,
  })

/**
 * The fills that a count covers, or null if there are none. They are fetched when the count begins and
 * afterwards only by `refetch`, so a fill made during the count is left for the next handover.
 */
export const useCountSnapshot = (filler: {
  fillerId: string
  locationId: string
}): UseQueryResult<PendingHandover | null> =>
  useQuery({
    queryKey: ['handovers', 'count', filler],
    queryFn: async () => (await HandoverService.listPendingHandovers(filler))[0] ?? null,
    staleTime: 'static',
    gcTime: 0,
  })

export const useHandover = (handoverId: string): UseQueryResult<CashHandoverDetail> =>
  useQuery({ queryKey: ['handovers', 'detail', handoverId], queryFn: () => HandoverService.getHandover(handoverId) })

export const useCreateHandover = (snapshot: PendingHandover): IdempotentMutation<CashHandoverDetail, CashCount> => {
  const { fillerId, locationId, countMarker, expectedMinor } = snapshot
  const queryClient = useQueryClient()
  const createHandover = async (count: CashCount, clientKey: string): Promise<CashHandoverDetail> => {
    const body = { ...count, fillerId, locationId, countMarker, expectedMinor }
    const handover = await HandoverService.createHandover(body, clientKey)
    queryClient.setQueryData(['handovers', 'detail', handover.id], handover)
    return handover
  }
  return useIdempotentMutation(createHandover, ['cash_handover'])
}
