import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import * as Linking from 'expo-linking'

import { env } from '@/config/env'
import type { Device } from '@/device/Device'
import { generateClientKey } from '@/utils/clientKey'

import { createCrashReporter } from './crashReporter'
import DatePicker from './DatePicker'
import { playHaptics } from './haptics'
import { photos } from './photos'
import { scanner } from './scanner'
import { sharing } from './sharing'
import { tokenStorage } from './tokenStorage'

export const nativeDevice: Device = {
  apiUrl: env.apiUrl,
  scanner,
  tokenStorage,
  photos,
  sharing,
  crashReporter: createCrashReporter(env.sentryDsn),
  DatePicker,
  playHaptics,
  keepScreenAwake: () => {
    // With a shared tag, the screen that loses focus would release the lock of the one that gains it.
    const tag = generateClientKey()
    void activateKeepAwakeAsync(tag)
    // Android rejects the release once the activity is destroyed, when the lock has already ended.
    return () => void deactivateKeepAwake(tag).catch(() => undefined)
  },
  openSettings: () => Linking.openSettings(),
  dialPhone: async (phoneNumber) => {
    await Linking.openURL(`tel:${phoneNumber}`)
  },
}
