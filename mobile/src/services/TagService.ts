import * as api from './generated'

export const listTagBatches = async (cursor: string | null): Promise<api.ListTagBatchesResponse> =>
  (await api.listTagBatches({ query: { cursor } })).data

export const getTagBatch = async (batchId: string): Promise<api.TagBatchDetail> =>
  (await api.getTagBatch({ path: { batch_id: batchId } })).data

export const createTagBatch = async (body: api.TagBatchCreate): Promise<api.TagBatchDetail> =>
  (await api.createTagBatch({ body })).data
