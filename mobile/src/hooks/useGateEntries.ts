import * as GateService from '@/services/GateService'
import type { GateEntryCreate, GateEntryPage, GateEntrySummary } from '@/services/generated'

import { type IdempotentMutation, useIdempotentMutation } from './useIdempotentMutation'
import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useTodayGateEntries = (locationId: string): PagedQuery<GateEntryPage> =>
  usePagedQuery({
    queryKey: ['gateEntries', 'today', locationId],
    fetchPage: (cursor) => GateService.listGateEntries({ locationId, today: true, cursor }),
    isPersisted: true,
  })

export type GateDecisionInput = Pick<GateEntryCreate, 'decision' | 'reason'>

export const useCreateGateEntry = (
  vehicleId: string,
  locationId: string,
): IdempotentMutation<GateEntrySummary, GateDecisionInput> =>
  useIdempotentMutation(
    (input, clientKey) => GateService.createGateEntry({ ...input, vehicleId, locationId, clientKey }),
    ['gate_entry'],
  )
