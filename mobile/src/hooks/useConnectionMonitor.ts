import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState, type AppStateStatus } from 'react-native'

import { setInBackground, setOffline } from '@/stores/connectionStore'

// The reachability probe would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false })

const applyAppState = (state: AppStateStatus): void => {
  // iOS reports `inactive` under a system dialog, while the app is still on screen.
  focusManager.setFocused(state !== 'background')
  setInBackground(state === 'background')
}

/** Makes visible queries refetch when the network returns or the app enters the foreground. */
export const useConnectionMonitor = (): void => {
  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        onlineManager.setOnline(isConnected !== false)
        if (isConnected === false) {
          setOffline(true)
        }
      }),
    [],
  )

  useEffect(() => {
    // Android can remount the app in a new activity while the stores keep their background state.
    applyAppState(AppState.currentState)
    const subscription = AppState.addEventListener('change', applyAppState)
    return () => subscription.remove()
  }, [])
}
