import { randomUUID } from 'node:crypto'

import { createPasswordSession } from '../support/apiSessions'
import { expect, test } from '../support/fixtures'
import { enterEmailedCode } from '../support/signInSteps'
import { createFillerWithPassword } from '../support/userSteps'

const OLD_PASSWORD = randomUUID()
const NEW_PASSWORD = randomUUID()

let email: string

test.beforeEach(async ({ app, apiUrl, station }) => {
  const filler = await createFillerWithPassword(station, apiUrl, OLD_PASSWORD)
  email = filler.user.email
  await app.open(filler)
  await app.pressButton('Profile')
  await app.pressButton('Change password')
})

test('a change succeeds with the current password', async ({ app, apiUrl }) => {
  await app.getField('Current password').fill(OLD_PASSWORD)
  await app.getField('New password').fill(NEW_PASSWORD)
  await app.pressButton('Save password')

  await expect(app.getText('Password saved')).toBeVisible()
  expect((await createPasswordSession(apiUrl, email, NEW_PASSWORD)).user.email).toBe(email)
})

test('a change succeeds with an emailed code and keeps the user signed in', async ({ app, apiUrl }) => {
  await app.pressButton('Forgot password?')
  await app.getField('New password').fill(NEW_PASSWORD)
  await enterEmailedCode(app, email, 'Save password')
  await expect(app.getText('What you can do')).toBeVisible()

  const [response] = await Promise.all([app.page.waitForResponse(`${apiUrl}/me`), app.page.reload()])

  expect(response.status()).toBe(200)
  expect((await createPasswordSession(apiUrl, email, NEW_PASSWORD)).user.email).toBe(email)
})

test('a wrong current password is refused', async ({ app }) => {
  await app.getField('Current password').fill(NEW_PASSWORD)
  await app.getField('New password').fill(NEW_PASSWORD)
  await app.pressButton('Save password')

  await expect(app.getText('That is not your current password.')).toBeVisible()
  await expect(app.getField('Current password')).toBeFocused()
})

test('a common password is refused', async ({ app }) => {
  await app.getField('Current password').fill(OLD_PASSWORD)
  await app.getField('New password').fill('password123')
  await app.pressButton('Save password')

  await expect(app.getText(/too easy to guess/)).toBeVisible()
  await expect(app.getField('New password')).toBeFocused()
})

test('a retry after a lost response confirms the change', async ({ app }) => {
  await app.getField('Current password').fill(OLD_PASSWORD)
  await app.getField('New password').fill(NEW_PASSWORD)
  await app.dropNextResponse('/me/password')
  await app.pressButton('Save password')
  await expect(app.getText('No connection – try again')).toBeVisible()

  await app.pressButton('Save password')

  await expect(app.getText('What you can do')).toBeVisible()
})
