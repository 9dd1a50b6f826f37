import * as api from './generated'

export const getQueue = async (locationId: string): Promise<api.Queue> =>
  (await api.getQueue({ query: { locationId } })).data

/** Records the fill of a queued vehicle. A repeated `clientKey` returns the first receipt. */
export const createFill = async (body: api.FillCreate): Promise<api.ReceiptDetail> =>
  (await api.createFill({ body })).data
