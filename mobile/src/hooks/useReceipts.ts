import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { ListReceiptsData, ListReceiptsResponse, ReceiptDetail } from '@/services/generated'
import * as ReceiptService from '@/services/ReceiptService'

import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export type ReceiptFilters = NonNullable<ListReceiptsData['query']>

/** Stores a receipt from a write's response, so that its screen opens without waiting for a request. */
export const cacheReceipt = (queryClient: QueryClient, receipt: ReceiptDetail): void => {
  queryClient.setQueryData(['receipts', 'detail', receipt.id], receipt)
}

export const useReceiptList = (
  filters: ReceiptFilters,
  { isPersisted = false } = {},
): PagedQuery<ListReceiptsResponse> =>
  usePagedQuery({
    queryKey: ['receipts', 'list', filters],
    fetchPage: (cursor) => ReceiptService.listReceipts({ ...filters, cursor }),
    isPersisted,
  })

export const useReceipt = (receiptId: string): UseQueryResult<ReceiptDetail> =>
  useQuery({ queryKey: ['receipts', 'detail', receiptId], queryFn: () => ReceiptService.getReceipt(receiptId) })
