import type { Query, QueryClient } from '@tanstack/react-query'

import { isConnectionError } from './ApiError'
import { type LiveEvent, subscribeToEvents } from './eventSocket'
import { zEntity } from './generated/zod.gen'
import { dependsOnTopics, type QueryRoot } from './queryClient'
import { createRefetchScheduler } from './refetchScheduler'
import { recheckSession } from './SessionService'

const POLL_INTERVAL_MS = 10_000
/** The roots whose queries each cover the one location that their key names. */
const LOCATION_QUERY_ROOTS: QueryRoot[] = ['queue', 'gateEntries']

const dependsOnEvent = (query: Query, { topic, locationId }: LiveEvent): boolean => {
  const isForOtherLocation =
    locationId !== null && LOCATION_QUERY_ROOTS.includes(query.queryKey[0]) && !query.queryHash.includes(locationId)
  return dependsOnTopics(query, [topic]) && !isForOtherLocation
}

/** Refetches on the server's events, or periodically while unsubscribed. Returns the function that stops. */
export const startLiveUpdates = (queryClient: QueryClient, apiUrl: string, token: string): (() => void) => {
  const { scheduleRefetch, cancelRefetches } = createRefetchScheduler(queryClient)
  const refetchAllTopics = (): void => scheduleRefetch((query) => dependsOnTopics(query, zEntity.options))
  let isSubscribed = false

  scheduleRefetch((query) => isConnectionError(query.state.error))

  const pollTimer = setInterval(() => {
    if (!isSubscribed) {
      refetchAllTopics()
    }
  }, POLL_INTERVAL_MS)

  const closeSocket = subscribeToEvents(apiUrl, token, {
    onSubscribed: () => {
      isSubscribed = true
      refetchAllTopics()
    },
    onEvent: (event) => scheduleRefetch((query) => dependsOnEvent(query, event)),
    onDisconnected: () => {
      isSubscribed = false
      // The response distinguishes an ended session, changed rights and an unreachable server.
      recheckSession()
    },
  })

  return () => {
    closeSocket()
    clearInterval(pollTimer)
    cancelRefetches()
  }
}
