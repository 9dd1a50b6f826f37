import * as api from './generated'

export const listHandovers = async (
  query: api.ListCashHandoversData['query'],
): Promise<api.ListCashHandoversResponse> => (await api.listCashHandovers({ query })).data

export const listPendingHandovers = async (
  query: api.ListPendingHandoversData['query'],
): Promise<api.PendingHandover[]> => (await api.listPendingHandovers({ query })).data.items

export const getHandover = async (handoverId: string): Promise<api.CashHandoverDetail> =>
  (await api.getCashHandover({ path: { handover_id: handoverId } })).data

export const createHandover = async (
  body: api.CashHandoverCreate,
  clientKey: string,
): Promise<api.CashHandoverDetail> => (await api.createCashHandover({ body: { ...body, clientKey } })).data
