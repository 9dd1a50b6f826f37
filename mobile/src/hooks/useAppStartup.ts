import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { loadAsync } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import type { Device } from '@/device/Device'
import { configureApiClient } from '@/services/axiosInstance'
import { restoreSession, subscribeToSession } from '@/services/SessionService'
import { restoreDrafts } from '@/stores/draftStore'
import { fontAssets } from '@/theme/typography'

void SplashScreen.preventAutoHideAsync()

/** Loads the fonts, the session and the drafts behind the splash screen. Returns true once the app can render. */
export const useAppStartup = (device: Device): boolean => {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    configureApiClient(device.apiUrl)
    const unsubscribe = subscribeToSession(device)
    const tasks = [
      loadAsync({ ...fontAssets, ...MaterialCommunityIcons.font }),
      restoreSession(device),
      restoreDrafts(),
    ]
    void Promise.all(tasks.map((task) => task.catch(device.crashReporter.reportError))).then(() => setIsReady(true))
    return unsubscribe
  }, [device])

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide()
    }
  }, [isReady])

  return isReady
}
