import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'

import { PERSISTED_QUERY } from '@/services/queryPersistence'

import { useIsTabSelected } from './useIsTabSelected'

export interface Page<Item = unknown> {
  items: Item[]
  nextCursor: string | null
}

export type PagedQuery<ItemPage extends Page> = UseInfiniteQueryResult<InfiniteData<ItemPage>> & {
  /** Changes with the search text and the filters. */
  queryHash: string
}

interface PagedQueryOptions<ItemPage> {
  queryKey: QueryKey
  fetchPage: (cursor: string | null) => Promise<ItemPage>
  /** Keeps the list readable offline. For unfiltered home data only. */
  isPersisted?: boolean
}

export const usePagedQuery = <ItemPage extends Page>({
  queryKey,
  fetchPage,
  isPersisted = false,
}: PagedQueryOptions<ItemPage>): PagedQuery<ItemPage> => ({
  queryHash: hashKey(queryKey),
  ...useInfiniteQuery<ItemPage, Error, InfiniteData<ItemPage>, QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    subscribed: useIsTabSelected(),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...(isPersisted && PERSISTED_QUERY),
  }),
})
