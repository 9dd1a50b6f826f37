import type { ErrorCode } from '@/services/generated'

import logins from '../../dev/logins.json'
import { createPasswordSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/screenshotFixtures'
import { signInWithPassword } from '../support/signInSteps'
import { LONGEST_EMAIL } from '../support/userSteps'

const acceptRequests = (app: AppDriver, path: string) =>
  app.page.route(app.apiUrl + path, (route) => route.fulfill({ status: 204 }))

const refuseRequests = (app: AppDriver, path: string, status: number, code: ErrorCode) =>
  app.page.route(app.apiUrl + path, (route) => route.fulfill({ status, json: { code, message: code } }))

test('sign-in', async ({ app, captureScreen }) => {
  await app.open()
  await expect(app.getButton('Sign in')).toBeVisible()
  await captureScreen('auth/sign-in')

  await app.pressButton('Sign in')
  await expect(app.getText('Enter your password.')).toBeVisible()
  await captureScreen('auth/sign-in-field-errors')

  await signInWithPassword(app, 'emeka.uche@example.com', logins.password)
  await expect(app.getText('Account disabled, contact your admin.')).toBeVisible()
  await captureScreen('auth/sign-in-disabled')

  await app.stallRequests('/auth/login')
  await app.pressButton('Sign in')
  await captureScreen('auth/sign-in-submitting')
})

test('ended session', async ({ app, apiUrl, captureScreen }) => {
  await app.open({ ...(await createPasswordSession(apiUrl, logins.emails.filler)), token: 'revoked' })
  await expect(app.getText(/session has ended/)).toBeVisible()
  await captureScreen('auth/sign-in-session-ended')
})

test('code sign-in', async ({ app, apiUrl, captureScreen }) => {
  await acceptRequests(app, '/auth/code/request')
  await app.page.clock.setFixedTime(Date.now())
  await app.open()
  await app.pressButton('Email me a code')
  await captureScreen('auth/code-request')

  await app.getField('Email').fill(LONGEST_EMAIL)
  await app.pressButton('Email me a code')
  await app.getField('6-digit code').fill('482')
  await captureScreen('auth/code-entry')

  await refuseRequests(app, '/auth/code/verify', 401, 'invalid_credentials')
  await app.page.clock.setFixedTime(Date.now() + 60_000)
  await app.getField('6-digit code').fill('482913')
  await expect(app.getButton('Send a new code')).toBeEnabled()
  await captureScreen('auth/code-wrong')

  const { token, user } = await createPasswordSession(apiUrl, logins.emails.incharge)
  const locations = user.locations.map((location, index) => ({ ...location, active: index === 0 }))
  const newUser = { ...user, locations, hasPassword: false }
  await app.page.route(`${apiUrl}/me`, (route) => route.fulfill({ json: newUser }))
  await app.page.route(`${apiUrl}/auth/code/verify`, (route) => route.fulfill({ json: { token, user: newUser } }))
  await app.getField('6-digit code').fill('482914')
  await expect(app.getButton('Not now')).toBeVisible()
  await captureScreen('auth/password-offer')

  await app.pressButton('Not now')
  await expect(app.getText('Where are you working?')).toBeVisible()
  await captureScreen('auth/first-location-picker')
})

test('forgot password', async ({ app, captureScreen }) => {
  await refuseRequests(app, '/auth/code/request', 429, 'rate_limited')
  await app.open()
  await app.getField('Email').fill(logins.emails.filler)
  await app.pressButton('Email me a code')
  await expect(app.getButton('Enter code')).toBeVisible()
  await captureScreen('auth/sign-in-rate-limited')

  await app.pressButton('Forgot password?')
  await app.pressButton('Email me a code')
  await expect(app.getText(/Too many codes/)).toBeVisible()
  await captureScreen('auth/forgot-password-rate-limited')
})
