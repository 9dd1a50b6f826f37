import { configureApiClient } from '@/services/axiosInstance'
import type { Role } from '@/services/generated'
import { startSession } from '@/stores/sessionStore'

import { fakeApi } from './fakeApi'

/** Signs the API client in to the fake, for a test that renders no screen. */
export const startApiSession = (role: Role) => {
  configureApiClient(fakeApi.url)
  startSession(fakeApi.createSession(fakeApi.getUser(role)))
}
