import { impactAsync, notificationAsync } from 'expo-haptics'

import { playHaptics } from '@/device/native/haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}))

jest.useFakeTimers()

it.each([
  ['success', notificationAsync],
  ['warning', notificationAsync],
  ['error', notificationAsync],
  ['light', impactAsync],
  ['heavy', impactAsync],
] as const)('plays the %s pulse', async (pulse, expectedPlayer) => {
  await Promise.all([playHaptics(pulse), jest.runAllTimersAsync()])

  expect(expectedPlayer).toHaveBeenCalledWith(pulse)
})

it('delays the second pulse, so that it does not interrupt the first', async () => {
  void playHaptics('error', 'heavy')

  await jest.advanceTimersByTimeAsync(0)
  expect(impactAsync).not.toHaveBeenCalled()

  await jest.runAllTimersAsync()
  expect(impactAsync).toHaveBeenCalledWith('heavy')
})
