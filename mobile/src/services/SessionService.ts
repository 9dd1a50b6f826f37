import { Image } from 'expo-image'

import type { Device } from '@/device/Device'
import { resolveConfirmation } from '@/stores/confirmationStore'
import { endSession, getAccessScope, useSessionStore } from '@/stores/sessionStore'

import * as api from './generated'
import { deletePersistedQueries } from './queryPersistence'

/** For requests that bypass axios: images and file downloads. */
export const getAuthHeaders = (): { Authorization: string } => ({
  Authorization: `Bearer ${useSessionStore.getState().token ?? ''}`,
})

/** Reads the user's current role and locations into the session store. */
export const refreshCurrentUser = async (): Promise<api.CurrentUser> => {
  const { data: user } = await api.getCurrentUser()
  const knownUser = useSessionStore.getState().user
  if (user.id === knownUser?.id && user.accessVersion >= knownUser.accessVersion) {
    useSessionStore.setState({ user })
  }
  return user
}

/** Signs out on this phone, also when the server cannot be reached to revoke the session. */
export const signOut = async (): Promise<void> => {
  await api.signOut().catch(() => undefined)
  endSession()
}

/** Loads the stored session without a request, so the app also starts offline. */
export const restoreSession = async (device: Device): Promise<void> => {
  const [token] = await Promise.all([device.tokenStorage.getToken(), useSessionStore.persist.rehydrate()])
  if (token && useSessionStore.getState().user) {
    useSessionStore.setState({ token })
  } else {
    // The iOS keychain keeps a token across a reinstall, while the stored user is gone.
    await device.tokenStorage.setToken(null)
    endSession()
  }
}

const clearUserData = async (device: Device): Promise<void> => {
  resolveConfirmation(false)
  await Promise.all([deletePersistedQueries(), Image.clearMemoryCache(), Image.clearDiskCache()])
  device.sharing.deleteSharedFiles()
}

/** Applies each session change to the device, and returns the function that unsubscribes. */
export const subscribeToSession = (device: Device): (() => void) =>
  useSessionStore.subscribe((session, previousSession) => {
    device.crashReporter.setUser(session.user && { id: session.user.id, role: session.user.role })
    if (session.token !== previousSession.token) {
      void device.tokenStorage.setToken(session.token)
    }
    if (previousSession.user && getAccessScope(session) !== getAccessScope(previousSession)) {
      void clearUserData(device)
    }
  })
