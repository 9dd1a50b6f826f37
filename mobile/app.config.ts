import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'
import brandColors from './src/theme/brandColors.json'

const APPLICATION_ID = 'com.fillgate.app'
const CAMERA_PURPOSE = 'Fillgate uses the camera to scan QR codes and to photograph vehicles for registration.'

// The bundler of a release build sets NODE_ENV, so an APP_VARIANT left in the environment cannot reach a release.
const isDevelopment = process.env.APP_VARIANT === 'development' && process.env.NODE_ENV !== 'production'
const sentryDsn = process.env.SENTRY_DSN

const getApiUrl = (): string => {
  const apiUrl = process.env.API_URL ?? ''
  const allowedPattern = isDevelopment ? /^https?:\/\/./ : /^https:\/\/./
  if (!allowedPattern.test(apiUrl)) {
    throw new Error(
      `API_URL="${apiUrl}" must be an https:// address; http:// requires a debug build with APP_VARIANT=development`,
    )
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
  primaryColor: brandColors.header,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment } },
  },
  android: {
    package: APPLICATION_ID,
    // Cached data and drafts hold customer details, which must not reach a personal cloud backup.
    allowBackup: false,
    // The project template and the libraries declare these for features that the app does not use.
    // WRITE_EXTERNAL_STORAGE stays, because the picker requires it to take a photo on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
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
    // The texts are English, so a phone that is set to a right-to-left language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    // The plugin adds a source map upload, which fails a release build that has no Sentry project.
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl: getApiUrl(), sentryDsn },
}

export default config
