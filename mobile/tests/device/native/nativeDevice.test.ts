import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import * as Linking from 'expo-linking'

import { nativeDevice } from '@/device/native/nativeDevice'

jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@sentry/react-native', () => ({}))
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.example.com' } } }))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }))

it('reads the API address from the app configuration', () => {
  expect(nativeDevice.apiUrl).toBe('https://api.example.com')
})

it('releases only the caller’s wake lock', () => {
  const releaseFirstLock = nativeDevice.keepScreenAwake()
  nativeDevice.keepScreenAwake()
  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat()

  releaseFirstLock()

  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag)
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag)
})

it('opens the system settings', async () => {
  await nativeDevice.openSettings()

  expect(Linking.openSettings).toHaveBeenCalled()
})

it('opens the dialler with the phone number', async () => {
  await nativeDevice.dialPhone('+2348031234567')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+2348031234567')
})
