import * as Sentry from '@sentry/react-native'
import { waitFor } from '@testing-library/react-native'
import { NativeModules } from 'react-native'

import { createCrashReporter } from '@/device/native/crashReporter'
import { ApiError } from '@/services/ApiError'

// The real JavaScript SDK runs on a stand-in for its native module, which receives each envelope.
jest.mock('@sentry/react-native', () => {
  const nativeMethods = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: 'com.fillgate.app', version: '0.1.0', build: '1' }),
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      contexts: { os: { name: 'Android', version: '14' }, device: { model: 'Tecno KI5', name: 'Rita’s phone' } },
      breadcrumbs: [{ type: 'http', data: { url: '/vehicles?q=Metro+Cabs' } }],
    }),
  }
  jest.requireActual('react-native').NativeModules.RNSentry = new Proxy(nativeMethods, {
    get: (methods, name) => Reflect.get(methods, name) ?? (async () => null),
  })
  return jest.requireActual('@sentry/react-native')
})

const DSN = 'https://public@sentry.example.com/1'
const { initNativeSdk, captureEnvelope } = NativeModules.RNSentry

const readSentEvent = async () => {
  await waitFor(() => expect(captureEnvelope).toHaveBeenCalledTimes(1))
  const [, , eventJson = ''] = Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString().split('\n')
  return JSON.parse(eventJson)
}

// In a development build the SDK sends each stack trace to Metro for symbolication.
beforeEach(() => Object.assign(globalThis, { __DEV__: false }))
afterEach(() => Object.assign(globalThis, { __DEV__: true }))

it('does not start the SDK without a DSN', () => {
  const previousClient = Sentry.getClient()

  createCrashReporter(undefined)

  expect(Sentry.getClient()).toBe(previousClient)
  expect(initNativeSdk).not.toHaveBeenCalled()
})

it('disables breadcrumbs and personal data for native crashes', () => {
  createCrashReporter(DSN)

  expect(initNativeSdk).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }))
})

it('sends only the stack trace, release, phone model, user id and role', async () => {
  const reporter = createCrashReporter(DSN)
  Sentry.setUser({ id: 'user-id', role: 'registrar', email: 'rita@example.com' })
  Sentry.setExtra('body', { ownerName: 'Metro Cabs' })
  Sentry.addBreadcrumb({ message: 'search: Metro Cabs' })

  reporter.reportError(new RangeError('invalid ownerName=Metro Cabs'))

  const event = await readSentEvent()
  expect(JSON.stringify(event)).not.toMatch(/Metro.Cabs|rita/i)
  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    level: 'error',
    platform: 'javascript',
    release: 'com.fillgate.app@0.1.0+1',
    dist: '1',
    debug_meta: { images: [] },
    environment: 'production',
    sdk: expect.objectContaining({ name: 'sentry.javascript.react-native' }),
    user: { id: 'user-id', role: 'registrar' },
    contexts: { os: { name: 'Android', version: '14' }, device: { model: 'Tecno KI5' } },
    exception: {
      values: [
        {
          type: 'RangeError',
          value: '[Filtered]',
          stacktrace: { frames: expect.any(Array) },
          mechanism: { type: 'generic', handled: true },
        },
      ],
    },
  })
})

it('keeps the message of an ApiError', async () => {
  createCrashReporter(DSN).reportError(new ApiError('stale_version'))

  expect((await readSentEvent()).exception.values[0].value).toBe('request failed with code=stale_version')
})

it('sends no user after sign-out', async () => {
  const reporter = createCrashReporter(DSN)
  reporter.setUser({ id: 'user-id', role: 'registrar' })

  reporter.setUser(null)
  reporter.reportError(new Error())

  expect(await readSentEvent()).not.toHaveProperty('user')
})
