import * as api from './generated'

export const listGateEntries = async (query: api.ListGateEntriesData['query']): Promise<api.GateEntryPage> =>
  (await api.listGateEntries({ query })).data

export const createGateEntry = async (body: api.GateEntryCreate): Promise<api.GateEntrySummary> =>
  (await api.createGateEntry({ body })).data

/** Expires the open entry of a vehicle that left without a fill. */
export const closeGateEntry = async (gateEntryId: string): Promise<api.GateEntrySummary> =>
  (await api.closeGateEntry({ path: { gate_entry_id: gateEntryId } })).data
