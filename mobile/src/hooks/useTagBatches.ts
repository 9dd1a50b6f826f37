import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ListTagBatchesResponse, TagBatchCreate, TagBatchDetail } from '@/services/generated'
import * as TagService from '@/services/TagService'

import { type ApiMutation, useApiMutation } from './useApiMutation'
import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useTagBatchList = (): PagedQuery<ListTagBatchesResponse> =>
  usePagedQuery({ queryKey: ['tagBatches', 'list'], fetchPage: TagService.listTagBatches })

export const useTagBatch = (batchId: string): UseQueryResult<TagBatchDetail> =>
  useQuery({ queryKey: ['tagBatches', 'detail', batchId], queryFn: () => TagService.getTagBatch(batchId) })

export const useTagBatchCreation = (): ApiMutation<TagBatchDetail, TagBatchCreate> =>
  useApiMutation(TagService.createTagBatch, ['tag_batch'])
