import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client'

import { createQueryClient } from '@/services/queryClient'
import { createPersistOptions, PERSISTED_QUERY } from '@/services/queryPersistence'
import { endSession, getAccessScope, useSessionStore } from '@/stores/sessionStore'

import { startApiSession } from '../support/apiSession'
import { readStoredCache } from '../support/storedCache'

const QUERY_KEY = ['vehicles'] as const

const getCurrentScope = () => getAccessScope(useSessionStore.getState())

const saveQuery = async (accessScope: string, data: unknown, options: object = PERSISTED_QUERY) => {
  const queryClient = createQueryClient()
  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn: () => data, ...options })
  await persistQueryClientSave({ queryClient, ...createPersistOptions(accessScope) })
  queryClient.clear()
}

const restoreQuery = async () => {
  const queryClient = createQueryClient()
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(getCurrentScope()) })
  return queryClient.getQueryData(QUERY_KEY)
}

beforeEach(() => startApiSession('incharge'))

it('stores only the first page of a list', async () => {
  await saveQuery(getCurrentScope(), { pages: ['first', 'second'], pageParams: [null, 'cursor'] })

  expect(await restoreQuery()).toEqual({ pages: ['first'], pageParams: [null] })
})

it('does not store a query that is not marked as persisted', async () => {
  await saveQuery(getCurrentScope(), 'owner details', {})

  expect(await restoreQuery()).toBeUndefined()
})

it('does not restore another user’s cache', async () => {
  await saveQuery(getCurrentScope(), 'owner details')

  startApiSession('registrar')

  expect(await restoreQuery()).toBeUndefined()
})

it('drops a write that is due after sign-out', async () => {
  const accessScope = getCurrentScope()
  endSession()

  await saveQuery(accessScope, 'owner details')

  expect(await readStoredCache()).toBe('')
})
