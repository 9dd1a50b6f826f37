import { randomUUID } from 'node:crypto'

import * as api from '@/services/generated'

import logins from '../../dev/logins.json'
import { expect, test } from '../support/fixtures'
import { receiveCode } from '../support/mail'
import { enterEmailedCode, signInWithPassword, signOut } from '../support/signInSteps'
import { createFillerWithPassword, generateEmail, inviteFiller } from '../support/userSteps'

const OLD_PASSWORD = randomUUID()
const NEW_PASSWORD = randomUUID()

test('an email in any letter case signs in, and the session survives a restart', async ({ app }) => {
  await app.open()
  await signInWithPassword(app, ` ${logins.emails.filler.toUpperCase()} `, logins.password)
  await expect(app.page.getByRole('tab', { name: 'Queue' })).toBeVisible()

  await app.page.reload()

  await expect(app.page.getByRole('tab', { name: 'Queue' })).toBeVisible()
})

test('wrong credentials are refused and stay in the form', async ({ app }) => {
  const email = generateEmail()
  await app.open()

  await signInWithPassword(app, email, OLD_PASSWORD)

  await expect(app.getText('That email and password don’t match.')).toBeVisible()
  await expect(app.getField('Email')).toHaveValue(email)
})

test('a user with two locations chooses one after sign-in and can change it', async ({ app }) => {
  await app.open()
  await signInWithPassword(app, logins.emails.incharge, logins.password)
  await app.selectOption('Lekki')
  await app.openTab('Activity')

  await app.pressButton(/^Change location, now Lekki/)
  await app.selectOption('Ikeja')

  await expect(app.getButton(/^Change location, now Ikeja/)).toBeVisible()
})

test('sign-out revokes the session', async ({ app, station }) => {
  const filler = await station.getStaff('filler')
  await app.open(filler)

  await signOut(app)

  await expect(app.getButton('Sign in')).toBeVisible()
  await expect(app.getText(/session has ended/)).toBeHidden()
  const request = { client: station.admin.client, path: { user_id: filler.user.id } }
  await expect.poll(async () => (await api.getUser(request)).data.activeSessions).toEqual([])
})

test('the right code signs in after a wrong one', async ({ app, station }) => {
  const { email } = await inviteFiller(station)
  await app.open()
  await app.getField('Email').fill(email)
  const code = await receiveCode(email, () => app.pressButton('Email me a code'))

  await app.getField('6-digit code').pressSequentially(code === '000000' ? '111111' : '000000')
  await expect(app.getText(/^That code is not right/)).toBeVisible()
  await app.getField('6-digit code').pressSequentially(code)
  await app.pressButton('Not now')

  await expect(app.page.getByRole('tab', { name: 'Queue' })).toBeVisible()
})

test('a forgotten password is replaced after a code sign-in', async ({ app, apiUrl, station }) => {
  const { email } = (await createFillerWithPassword(station, apiUrl, OLD_PASSWORD)).user
  await app.open()

  await app.pressButton('Forgot password?')
  await app.getField('Email').fill(email)
  await enterEmailedCode(app, email, 'Email me a code')
  await app.getField('New password').fill(NEW_PASSWORD)
  await app.pressButton('Save password')
  await signOut(app)
  await signInWithPassword(app, email, NEW_PASSWORD)

  await expect(app.page.getByRole('tab', { name: 'Queue' })).toBeVisible()
})
