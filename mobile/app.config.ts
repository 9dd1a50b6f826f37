import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'
import brandColors from './src/theme/brandColors.json'

const APPLICATION_ID = 'com.fillgate.app'
const CAMERA_PURPOSE = 'Fillgate uses the camera to scan QR codes and to photograph vehicles for registration.'

const getApiUrl = (): string => {
  const apiUrl = process.env.API_URL ?? ''
  const allowedPattern = process.env.APP_VARIANT === 'development' ? /^https?:\/\/./ : /^https:\/\/./
  if (!allowedPattern.test(apiUrl)) {
    throw new Error(`API_URL="${apiUrl}" must be an https:// address; http:// requires APP_VARIANT=development`)
  }
  return apiUrl.replace(/\/+$/, '')
}

const config: ExpoConfig = {
  name: 'Fillgate',
  slug: 'fillgate',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Cached data and drafts hold customer details, which must not reach a personal cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandColors.brand,
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: brandColors.header }],
    ['expo-camera', { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Fillgate adds the photos that you choose to a vehicle registration.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
  ],
  extra: { apiUrl: getApiUrl(), sentryDsn: process.env.SENTRY_DSN },
}

export default config
