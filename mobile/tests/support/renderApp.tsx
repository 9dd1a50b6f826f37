import AsyncStorage from '@react-native-async-storage/async-storage'
import { render, screen, waitFor } from '@testing-library/react-native'

import App from '@/App'
import type { CameraPermission } from '@/device/Device'
import type { Role } from '@/services/generated'

import { fakeApi } from './fakeApi'
import { createTestDevice, type TestDevice } from './testDevice'
import { resetStores } from './zustandMock'

export * from './actions'
export { fakeApi } from './fakeApi'
export { publishEvent } from './FakeWebSocket'
export * from './phoneState'

interface RenderOptions {
  /** Starts signed in as the test login with this role, at their first location. */
  role?: Role
  cameraPermission?: CameraPermission
  device?: TestDevice
}

const storeSession = async (device: TestDevice, role: Role) => {
  const { token, user } = fakeApi.createSession(fakeApi.getUser(role))
  const state = { user, selectedLocationId: user.locations[0]?.id ?? null }
  await device.tokenStorage.setToken(token)
  await AsyncStorage.setItem('fillgate.session', JSON.stringify({ state, version: 1 }))
}

/** Renders the whole app against the fake API, and resolves once it has left the splash screen. */
export const renderApp = async ({
  role,
  cameraPermission,
  device = createTestDevice(fakeApi.url, cameraPermission),
}: RenderOptions = {}) => {
  if (role) {
    await storeSession(device, role)
  }
  render(<App device={device} />)
  await waitFor(() => expect(screen.toJSON()).not.toBeNull())
  return { device }
}

/** Terminates the app and starts it again. Only what it has stored on `device` and in AsyncStorage remains. */
export const restartApp = async (device: TestDevice) => {
  screen.unmount()
  // Resetting a persisted store also overwrites its stored value.
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  resetStores()
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']))
  await renderApp({ device })
}
