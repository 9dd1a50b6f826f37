import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'

const MOBILE_DIRECTORY = path.join(__dirname, '../..')
const HTTPS_URL = 'https://api.example.com'
const HTTP_URL = 'http://192.0.2.1:8000'

const loadConfig = (variables: Record<string, string>) => {
  jest.replaceProperty(process, 'env', variables as NodeJS.ProcessEnv)
  jest.resetModules()
  return jest.requireActual('../../app.config').default
}

afterEach(() => jest.restoreAllMocks())

it.each<Record<string, string>>([
  {},
  { API_URL: 'api.example.com' },
  { API_URL: HTTP_URL },
  { API_URL: HTTP_URL, APP_VARIANT: 'development', NODE_ENV: 'production' },
])('refuses a release configuration with %j', (variables) => {
  expect(() => loadConfig(variables)).toThrow('must be an https:// address')
})

it('accepts an HTTP address in a development build', () => {
  expect(loadConfig({ API_URL: HTTP_URL, APP_VARIANT: 'development' }).extra.apiUrl).toBe(HTTP_URL)
})

it('removes a trailing slash from API_URL', () => {
  expect(loadConfig({ API_URL: `${HTTPS_URL}/` }).extra.apiUrl).toBe(HTTPS_URL)
})

it('omits the source map upload without SENTRY_DSN', () => {
  expect(loadConfig({ API_URL: HTTPS_URL }).plugins).not.toContain('@sentry/react-native/expo')
})

it('adds the source map upload with SENTRY_DSN', () => {
  const { plugins } = loadConfig({ API_URL: HTTPS_URL, SENTRY_DSN: 'https://key@sentry.example.com/1' })

  expect(plugins).toContain('@sentry/react-native/expo')
})

describe('the native projects of a release', () => {
  let config

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: MOBILE_DIRECTORY,
        env: { ...process.env, NODE_ENV: 'production', API_URL: HTTPS_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
      },
    )
    config = JSON.parse(output)
  })

  it('request only the Android permissions in use', () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))

    expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'])
  })

  it('state a purpose for only the iOS permissions in use', () => {
    const purposes = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan QR codes'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('vehicle registration'),
      // An Xcode build phase of expo-dev-launcher removes this key from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    })
  })

  it('allow no cleartext traffic on iOS', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    })
  })

  it('share one application identifier', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['com.fillgate.app', 'com.fillgate.app'])
  })

  it('have an icon, an adaptive icon and a splash image', () => {
    const [, splashOptions] = config.plugins.find(([name]) => name === 'expo-splash-screen')
    const imagePaths = [config.icon, config.android.adaptiveIcon.foregroundImage, splashOptions.image]

    expect(imagePaths.filter((imagePath) => !existsSync(path.join(MOBILE_DIRECTORY, imagePath)))).toEqual([])
  })
})
