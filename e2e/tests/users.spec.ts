import { randomUUID } from 'node:crypto'

import * as api from '@/services/generated'

import { createCodeSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import { readMails } from '../support/mail'
import { enterEmailedCode, signInWithPassword, signOut } from '../support/signInSteps'
import type { Station } from '../support/Station'
import { generateEmail, inviteFiller, openUserDetail, openUserList } from '../support/userSteps'

const submitNewFiller = async (app: AppDriver, station: Station, email: string): Promise<void> => {
  await openUserList(app)
  await app.pressButton('Add')
  await app.getField('Name').fill('Tunde Bakare')
  await app.getField('Login email').fill(email)
  await app.selectOption('Filler Boy')
  await app.page.getByRole('checkbox', { name: station.location.name }).click()
  await app.pressButton('Save and send invitation')
}

test('an invited Filler signs in by code, sets a password and has only the Filler screens', async ({
  app,
  station,
}) => {
  const email = generateEmail()
  const password = randomUUID()
  await submitNewFiller(app, station, email.toUpperCase())
  await expect(app.getText('Invitation sent')).toBeVisible()
  expect(readMails(email)[0]?.text).toContain('Email me a code')

  await app.open()
  await app.getField('Email').fill(email)
  await enterEmailedCode(app, email, 'Email me a code')
  await app.getField('New password').fill(password)
  await app.pressButton('Save password')
  await signOut(app)
  await signInWithPassword(app, email, password)

  await expect(app.page.getByRole('tab')).toHaveText([/Queue/, /Receipts/, /My cash/])
  await expect(app.getButton('Open menu')).toBeHidden()
})

test('a duplicate email in another letter case is a field error', async ({ app, station }) => {
  const { email } = await inviteFiller(station)

  await submitNewFiller(app, station, email.toUpperCase())

  await expect(app.getText('Another user already has this email.')).toBeVisible()
  await expect(app.getField('Login email')).toBeFocused()
})

test('a missing location is reported in view on a small phone', async ({ app, station }) => {
  // Concurrent tests add locations, which would lengthen the form after it has scrolled.
  await app.overrideResponse('/me', { locations: station.admin.user.locations.slice(0, 3) })
  await app.page.setViewportSize({ width: 320, height: 568 })
  await openUserList(app)
  await app.pressButton('Add')
  await app.selectOption('Entry Boy')
  await app.getField('Name').fill('Tunde Bakare')
  await app.getField('Login email').fill(generateEmail())

  await app.pressButton('Save and send invitation')

  await expect(app.getText('Choose at least one location.')).toBeInViewport()
})

test('a role change appears in the history and in the list', async ({ app, station }) => {
  const { name } = await inviteFiller(station)
  await openUserDetail(app, name)

  await app.pressButton('Edit')
  await app.selectOption('Entry Boy')
  await app.pressButton('Save changes')

  await expect(app.getText(/Filler Boy → Entry Boy/)).toBeVisible()
  await app.pressButton('Back')
  await expect(app.getText(`Entry Boy · ${station.location.name}`)).toBeVisible()
})

test('an edit keeps another Admin’s concurrent change to a different field', async ({ app, station }) => {
  const { id, name } = await inviteFiller(station)
  const request = { client: station.admin.client, path: { user_id: id } }
  await openUserDetail(app, name)
  await app.pressButton('Edit')
  await app.getField('Name').fill('Tunde Bakare')

  await api.updateUser({ ...request, body: { role: 'entry' } })
  await app.pressButton('Save changes')

  await expect(app.getText('Changes saved')).toBeVisible()
  expect((await api.getUser(request)).data).toMatchObject({ name: 'Tunde Bakare', role: 'entry' })
})

test('a confirmed email change invites the new address', async ({ app, station }) => {
  const newEmail = generateEmail()
  await openUserDetail(app, (await inviteFiller(station)).name)

  await app.pressButton('Edit')
  await app.getField('Login email').fill(newEmail)
  await app.pressButton('Save changes')
  await expect(app.page.getByRole('alertdialog')).toContainText('signed out everywhere')
  await app.confirmDialog('Change email')

  await expect.poll(() => readMails(newEmail)).toHaveLength(1)
})

test('an invitation can be sent again', async ({ app, station }) => {
  const { name, email } = await inviteFiller(station)
  await openUserDetail(app, name)
  await expect(app.getText('Invitation sent')).toBeVisible()

  await app.pressButton('Resend invitation')

  await expect.poll(() => readMails(email)).toHaveLength(2)
})

test('a user can be disabled and enabled again', async ({ app, station }) => {
  await openUserDetail(app, (await inviteFiller(station)).name)

  await app.pressButton('Disable')
  await app.confirmDialog('Disable')
  await expect(app.getText(/can’t sign in until you enable them/)).toBeVisible()
  await app.pressButton('Enable')
  await app.confirmDialog('Enable')

  await expect(app.getText('Invited')).toBeVisible()
})

test('sign out everywhere revokes the user’s sessions', async ({ app, apiUrl, station }) => {
  const { name, email } = await inviteFiller(station)
  const { client } = await createCodeSession(apiUrl, email)
  await openUserDetail(app, name)
  await expect(app.getText('1 active session')).toBeVisible()

  await app.pressButton('Sign out everywhere')
  await app.confirmDialog('Sign out everywhere')

  await expect(app.getText('1 active session')).toBeHidden()
  await expect(api.getCurrentUser({ client })).rejects.toMatchObject({ status: 401 })
})

test('a user who never signed in can be deleted', async ({ app, station }) => {
  await openUserDetail(app, (await inviteFiller(station)).name)

  await app.pressButton('Delete user')
  await app.confirmDialog('Delete user')

  await expect(app.getText('Nothing matches')).toBeVisible()
})
