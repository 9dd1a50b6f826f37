import * as api from './generated'

export const listReceipts = async (query: api.ListReceiptsData['query']): Promise<api.ListReceiptsResponse> =>
  (await api.listReceipts({ query })).data

export const getReceipt = async (receiptId: string): Promise<api.ReceiptDetail> =>
  (await api.getReceipt({ path: { fill_id: receiptId } })).data

export const voidFill = async (fillId: string, body: api.FillVoid): Promise<api.FillVoidResult> =>
  (await api.voidFill({ path: { fill_id: fillId }, body })).data
