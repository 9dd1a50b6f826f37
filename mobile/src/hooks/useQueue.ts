import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { FillCreate, Queue, ReceiptDetail } from '@/services/generated'
import { PERSISTED_QUERY } from '@/services/queryPersistence'
import * as QueueService from '@/services/QueueService'
import { getPriceRefetchDelayMs } from '@/utils/queueTimes'

import { type IdempotentMutation, useIdempotentMutation } from './useIdempotentMutation'

export const useQueue = (locationId: string): UseQueryResult<Queue> =>
  useQuery({
    queryKey: ['queue', locationId],
    queryFn: () => QueueService.getQueue(locationId),
    // The server publishes no event when a scheduled price starts.
    refetchInterval: ({ state }) => getPriceRefetchDelayMs(state.data?.nextPriceEffectiveFrom, Date.now()),
    ...PERSISTED_QUERY,
  })

export type FillInput = Omit<FillCreate, 'clientKey'>

export const useCreateFill = (): IdempotentMutation<ReceiptDetail, FillInput> =>
  useIdempotentMutation((input, clientKey) => QueueService.createFill({ ...input, clientKey }), ['fill'])
