import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'

import { getAccessScope, useSessionStore } from '@/stores/sessionStore'

import { version as appVersion } from '../../package.json'

const STORAGE_KEY = 'fillgate.queries'
const MAX_SCAN_COUNT = 500

/** Spread into the options of a query that must be readable offline: home data and scans only. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity }

export const deletePersistedQueries = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY)

const serializeClient = (client: PersistedClient): string => {
  const { queries } = client.clientState
  const homeQueries = queries.filter(({ queryKey }) => queryKey[0] !== 'scans')
  const recentScans = queries
    .filter(({ queryKey }) => queryKey[0] === 'scans')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_SCAN_COUNT)
  // A failed refetch leaves an error beside the data; only the data is restored.
  const storedQueries = [...homeQueries, ...recentScans].map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: storedQueries } })
}

export const createPersistOptions = (accessScope: string): PersistQueryClientProviderProps['persistOptions'] => ({
  persister: createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeClient,
    storage: {
      ...AsyncStorage,
      // Writes are throttled, so one can be due after sign-out has deleted the cache.
      setItem: async (key, value) => {
        if (getAccessScope(useSessionStore.getState()) === accessScope) {
          await AsyncStorage.setItem(key, value)
        }
      },
    },
  }),
  // Another user's data, or data in another release's shape, is discarded on restore.
  buster: `${appVersion}:${accessScope}`,
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
  },
})
