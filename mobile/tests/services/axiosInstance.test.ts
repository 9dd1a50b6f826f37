import { waitFor } from '@testing-library/react-native'

import * as api from '@/services/generated'
import { client } from '@/services/generated/client.gen'
import { useConnectionStore } from '@/stores/connectionStore'
import { useSessionStore } from '@/stores/sessionStore'

import { startApiSession } from '../support/apiSession'
import { fakeApi } from '../support/fakeApi'

beforeEach(() => startApiSession('admin'))

it.each([
  ['GET', 3],
  ['POST', 1],
  ['PUT', 1],
  ['PATCH', 1],
  ['DELETE', 1],
] as const)('sends an unanswered %s request %i times', async (method, expectedCount) => {
  fakeApi.isReachable = false

  await expect(client.request({ method, url: '/users' })).rejects.toMatchObject({ code: 'no_connection' })

  expect(fakeApi.getRequests(method, '/users')).toHaveLength(expectedCount)
})

it('treats a 401 without the API’s error body as no connection, and keeps the session', async () => {
  fakeApi.stubRoute('GET', '/users', { status: 401, body: '<html>Proxy sign-in</html>' })

  await expect(api.listUsers()).rejects.toMatchObject({ code: 'no_connection' })

  expect(useSessionStore.getState().user?.role).toBe('admin')
})

it('does not go offline for a cancelled request', async () => {
  await expect(api.signOut({ signal: AbortSignal.abort() })).rejects.toThrow()

  expect(useConnectionStore.getState().isOffline).toBe(false)
})

it('keeps the next user signed in when a late 401 answers the previous one', async () => {
  fakeApi.usersByToken.clear()
  const releaseResponse = fakeApi.holdResponses('GET', '/users')
  const request = api.listUsers()
  await waitFor(() => expect(fakeApi.requests).toHaveLength(1))

  startApiSession('filler')
  releaseResponse()

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' })
  expect(useSessionStore.getState().user?.role).toBe('filler')
})
