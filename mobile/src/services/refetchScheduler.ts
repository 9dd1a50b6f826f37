import type { Query, QueryClient } from '@tanstack/react-query'

const FLUSH_INTERVAL_MS = 100
const MIN_REFETCH_INTERVAL_MS = 500
/** A report aggregates many rows, and nearly every event invalidates it. */
const MIN_REPORT_REFETCH_INTERVAL_MS = 5000

interface RefetchScheduler {
  scheduleRefetch: (predicate: (query: Query) => boolean) => void
  cancelRefetches: () => void
}

const isRefetchDue = ({ queryKey: [root], state }: Query): boolean => {
  const minIntervalMs = root === 'reports' ? MIN_REPORT_REFETCH_INTERVAL_MS : MIN_REFETCH_INTERVAL_MS
  // The difference is negative after the phone's clock is set back.
  const ageMs = Math.abs(Date.now() - Math.max(state.dataUpdatedAt, state.errorUpdatedAt))
  return state.fetchStatus === 'idle' && ageMs >= minIntervalMs
}

/**
 * Coalesces invalidations per query. A running request is never cancelled, so it completes on a slow
 * link however many events arrive. Its response may predate them, so one more request follows it.
 */
export const createRefetchScheduler = (queryClient: QueryClient): RefetchScheduler => {
  const pendingQueries = new Set<Query>()
  let timer: ReturnType<typeof setTimeout> | undefined

  const flushDueQueries = (): void => {
    for (const query of [...pendingQueries].filter(isRefetchDue)) {
      pendingQueries.delete(query)
      void queryClient.invalidateQueries({ predicate: (candidate) => candidate === query })
    }
    timer = pendingQueries.size > 0 ? setTimeout(flushDueQueries, FLUSH_INTERVAL_MS) : undefined
  }

  return {
    scheduleRefetch: (predicate) => {
      for (const query of queryClient.getQueryCache().findAll({ predicate })) {
        pendingQueries.add(query)
      }
      timer ??= setTimeout(flushDueQueries, FLUSH_INTERVAL_MS)
    },
    cancelRefetches: () => clearTimeout(timer),
  }
}
