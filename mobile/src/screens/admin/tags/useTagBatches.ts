import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation'
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListTagBatchesResponse, TagBatchCreate, TagBatchDetail } from '@/services/generated'
import * as TagService from '@/services/TagService'

export const useTagBatchList = (): PagedQuery<ListTagBatchesResponse> =>
  usePagedQuery({ queryKey: ['tagBatches', 'list'], fetchPage: TagService.listTagBatches })

export const useTagBatch = (batchId: string): UseQueryResult<TagBatchDetail> =>
  useQuery({ queryKey: ['tagBatches', 'detail', batchId], queryFn: () => TagService.getTagBatch(batchId) })

export const useTagBatchCreation = (): ApiMutation<TagBatchDetail, TagBatchCreate> =>
  useApiMutation(TagService.createTagBatch, ['tag_batch'])
