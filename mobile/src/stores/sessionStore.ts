import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { CurrentUser, LocationSummary, SignInResult } from '@/services/generated'

export type SignOutReason = 'unauthenticated' | 'account_disabled'

export interface SessionState {
  token: string | null
  user: CurrentUser | null
  selectedLocationId: string | null
  /** True after a code sign-in, until the user sets a password or declines. */
  isPasswordOffered: boolean
  /** Why the server ended the last session; the sign-in screen explains it. */
  signOutReason: SignOutReason | null
}

const SIGNED_OUT_STATE: SessionState = {
  token: null,
  user: null,
  selectedLocationId: null,
  isPasswordOffered: false,
  signOutReason: null,
}

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: 'fillgate.session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The token is kept in the device's secure storage instead.
    partialize: ({ user, selectedLocationId }) => ({ user, selectedLocationId }),
    skipHydration: true,
  }),
)

export const startSession = ({ token, user }: SignInResult, { isPasswordOffered = false } = {}): void => {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, token, user, isPasswordOffered })
}

export const endSession = (signOutReason: SignOutReason | null = null): void => {
  useSessionStore.setState({ ...SIGNED_OUT_STATE, signOutReason })
}

/** Continues with another session of the same user, without leaving the current screen. */
export const replaceToken = (token: string): void => {
  useSessionStore.setState({ token })
}

export const selectLocation = (selectedLocationId: string): void => {
  useSessionStore.setState({ selectedLocationId })
}

export const dismissPasswordOffer = (): void => {
  useSessionStore.setState({ isPasswordOffered: false })
}

/** Returns the user's only location, or the selected one while they still hold it. */
export const getActiveLocation = ({ user, selectedLocationId }: SessionState): LocationSummary | undefined =>
  user?.locations.length === 1 ? user.locations[0] : user?.locations.find(({ id }) => id === selectedLocationId)

/** Identifies a user with one set of rights. Cached data and navigation state never outlive it. */
export const getAccessScope = ({ user }: SessionState): string =>
  user ? `${user.id}:${user.accessVersion}` : 'signed-out'
