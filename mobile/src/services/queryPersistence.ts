import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import * as z from 'zod'

import { appVersion } from '@/config/appVersion'
import { getAccessScope, useSessionStore } from '@/stores/sessionStore'

const STORAGE_KEY = 'fillgate.queries'

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) })

/** Spread into the options of a query that must be readable offline: home data and scans only. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity }

export const deletePersistedQueries = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY)

/** Android cannot read a stored value over 2 MB, and every restored page would be refetched at startup. */
const keepFirstPage = (data: unknown): unknown => {
  const pagedData = pagedDataSchema.safeParse(data).data
  return pagedData ? { pages: pagedData.pages.slice(0, 1), pageParams: pagedData.pageParams.slice(0, 1) } : data
}

const serializeClient = (client: PersistedClient): string => {
  // A failed refetch leaves an error beside the data; only the data is restored.
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: { ...state, data: keepFirstPage(state.data), status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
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
