import type { QueryClient } from '@tanstack/react-query'

import { useConnectionStore } from '@/stores/connectionStore'

import { ApiError, isConnectionError } from './ApiError'
import { PERSISTED_QUERY } from './queryPersistence'

const MAX_SCAN_COUNT = 500
/** How long a scan waits before it uses the cache, once the server is known to be unreachable. */
const OFFLINE_SCAN_TIMEOUT_MS = 1000

export interface ScanLookup<Scan> {
  scan: Scan
  /** When the scan was fetched, if the server did not answer and it comes from the cache. */
  cachedAt: number | null
}

const applyOfflineTimeout = <Scan>(request: Promise<Scan>): Promise<Scan> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('no_connection')), OFFLINE_SCAN_TIMEOUT_MS)
    void request.then(resolve, reject).finally(() => clearTimeout(timer))
  })

const evictOldestScans = (queryClient: QueryClient): void => {
  const queryCache = queryClient.getQueryCache()
  queryCache
    .findAll({ queryKey: ['scans'] })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .slice(0, -MAX_SCAN_COUNT)
    .forEach((query) => queryCache.remove(query))
}

/** Sends one request. If the server does not answer, returns the last result for the same `query`. */
export const fetchScan = async <Query, Scan>(
  queryClient: QueryClient,
  query: Query,
  sendRequest: (query: Query) => Promise<Scan>,
): Promise<ScanLookup<Scan>> => {
  const queryKey = ['scans', query] as const
  const cachedState = queryClient.getQueryState<Scan>(queryKey)
  const cachedLookup = cachedState?.data && { scan: cachedState.data, cachedAt: cachedState.dataUpdatedAt }
  const request = queryClient.fetchQuery({ queryKey, queryFn: () => sendRequest(query), ...PERSISTED_QUERY })

  try {
    const { isOffline } = useConnectionStore.getState()
    const scan = await (cachedLookup && isOffline ? applyOfflineTimeout(request) : request)
    evictOldestScans(queryClient)
    return { scan, cachedAt: null }
  } catch (error) {
    if (cachedLookup && isConnectionError(error)) {
      return cachedLookup
    }
    // A refusal supersedes the cached result, such as that of an arm that is now inactive.
    queryClient.removeQueries({ queryKey, exact: true })
    throw error
  }
}
