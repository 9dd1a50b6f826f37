import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import ConfirmDialog from '@/components/ConfirmDialog'
import ErrorBoundary from '@/components/ErrorBoundary'
import QueryProvider from '@/components/QueryProvider'
import ToastHost from '@/components/ToastHost'
import type { Device } from '@/device/Device'
import { DeviceContext } from '@/device/DeviceContext'
import { useAppStartup } from '@/hooks/useAppStartup'
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor'
import RootNavigator from '@/navigation/RootNavigator'
import { getAccessScope, useSessionStore } from '@/stores/sessionStore'
import ThemeProvider from '@/theme/ThemeProvider'

interface AppProps {
  device: Device
}

const App = ({ device }: AppProps): ReactNode => {
  useConnectionMonitor()
  const isReady = useAppStartup(device)
  const accessScope = useSessionStore(getAccessScope)

  if (!isReady) {
    return null
  }
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="light" />
              <ErrorBoundary onError={device.crashReporter.reportError}>
                {/* A new user, role or set of locations starts with an empty cache on their home screen. */}
                <QueryProvider key={accessScope} accessScope={accessScope}>
                  <RootNavigator />
                </QueryProvider>
                <ConfirmDialog />
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  )
}

export default App
