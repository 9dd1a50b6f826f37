import { replaceEqualDeep } from '@tanstack/react-query'
import { Image } from 'expo-image'

import type { Device } from '@/device/Device'
import { t } from '@/lang/i18n'
import { resolveConfirmation } from '@/stores/confirmationStore'
import { endSession, getAccessScope, useSessionStore } from '@/stores/sessionStore'
import { showToast } from '@/utils/toast'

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
    // An unchanged user keeps its identity, so a refetch re-renders no screen.
    useSessionStore.setState({ user: replaceEqualDeep(knownUser, user) })
  }
  return user
}

/** Requests `/me` for its effects: the interceptors apply a refusal or a missing response. */
export const recheckSession = (): void => {
  refreshCurrentUser().catch(() => undefined)
}

/** Signs out on this phone at once, and then revokes the session if the server can be reached. */
export const signOut = async (): Promise<void> => {
  const headers = getAuthHeaders()
  endSession()
  await api.signOut({ headers }).catch(() => undefined)
}

/** Loads the stored session without a request, so the app also starts offline. */
export const restoreSession = async (device: Device): Promise<void> => {
  const [token] = await Promise.all([
    // An unreadable token counts as none. Android cannot decrypt it after a keystore reset.
    device.tokenStorage.getToken().catch((error: unknown) => {
      device.crashReporter.reportError(error)
      return null
    }),
    useSessionStore.persist.rehydrate(),
  ])
  if (token && useSessionStore.getState().user) {
    useSessionStore.setState({ token })
  } else {
    endSession()
    // The iOS keychain keeps a token across a reinstall, while the stored user is gone.
    await device.tokenStorage.setToken(null)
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
      if (session.user?.id === previousSession.user.id) {
        showToast(t('auth.accessChanged'))
      }
    }
  })
