import { createPasswordSession } from '../support/apiSessions'
import { expect, test } from '../support/screenshotFixtures'
import { LONGEST_EMAIL } from '../support/userSteps'

test('profile', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await app.pressButton('Profile')
  await captureScreen('profile/profile')

  await app.pressButton(/^Change location/)
  await captureScreen('profile/location-picker')
  await app.pressButton('Back')

  await app.pressButton('Change password')
  await captureScreen('profile/change-password')

  await app.pressButton('Save password')
  await expect(app.getText('Use at least 10 characters.')).toBeVisible()
  await captureScreen('profile/change-password-field-errors')

  await app.getField('New password').fill('three unrelated words')
  await app.pressButton('Forgot password?')
  await captureScreen('profile/change-password-forgotten')

  await app.page.route(`${app.apiUrl}/me/password`, (route) =>
    route.fulfill({ status: 422, json: { code: 'current_password_invalid', message: '' } }),
  )
  await app.page.route(`${app.apiUrl}/auth/code/request`, (route) => route.fulfill({ status: 204 }))
  await app.pressButton('Save password')
  await expect(app.getText('Check your email')).toBeVisible()
  await captureScreen('profile/change-password-code')
})

test('profile with the longest values', async ({ app, apiUrl, captureScreen }) => {
  await app.open(await createPasswordSession(apiUrl, LONGEST_EMAIL))
  await app.pressButton('Profile')
  await captureScreen('profile/longest')

  await app.pressButton('Sign out')
  await captureScreen('profile/sign-out-dialog')
})
