import { create } from 'zustand'

interface ConnectionState {
  /** True from the loss of the network or an unanswered request, until the server next answers. */
  isOffline: boolean
  isInBackground: boolean
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false, isInBackground: false }))

export const setOffline = (isOffline: boolean): void => {
  useConnectionStore.setState({ isOffline })
}

export const setInBackground = (isInBackground: boolean): void => {
  useConnectionStore.setState({ isInBackground })
}

export const useIsOffline = (): boolean => useConnectionStore((state) => state.isOffline)
