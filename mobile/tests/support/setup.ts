import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'

import { resetStores } from './zustandMock'

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// The preset's mock returns constant bytes, which would make every clientKey identical.
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }))
jest.mock('zustand', () => ({ ...jest.requireActual('zustand'), create: jest.requireActual('./zustandMock').create }))
// FlashList renders no row until it has measured itself. Its own jestSetup names an export that 2.0 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}))
// The drawer library reads the deprecated InteractionManager on import, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce')

configure({ asyncUtilTimeout: 15_000 })

beforeEach(async () => {
  // Responses arrive over a real socket, so the updates that they cause cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  resetStores()
  await AsyncStorage.clear()
})
