import type { Device } from '@/device/Device'

import { STORAGE_KEYS } from './controls'
import DatePicker from './DatePicker'
import { photos } from './photos'
import { scanner } from './scanner'
import { sharing } from './sharing'

const logCall = (name: string, ...values: unknown[]): Promise<void> => Promise.resolve(console.info(name, ...values))

export const previewDevice: Device = {
  apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? 'http://127.0.0.1:8000',
  scanner,
  photos,
  sharing,
  DatePicker,
  tokenStorage: {
    getToken: () => Promise.resolve(localStorage.getItem(STORAGE_KEYS.token)),
    setToken: (token) =>
      Promise.resolve(
        token ? localStorage.setItem(STORAGE_KEYS.token, token) : localStorage.removeItem(STORAGE_KEYS.token),
      ),
  },
  crashReporter: { setUser: () => undefined, reportError: (error) => reportError(error) },
  playHaptics: (...pulses) => logCall('playHaptics', ...pulses),
  keepScreenAwake: () => () => undefined,
  openSettings: () => logCall('openSettings'),
  dialPhone: (phoneNumber) => logCall('dialPhone', phoneNumber),
}
