import { zUserDetail } from '@/services/generated/zod.gen'

import logins from '../../dev/logins.json'
import { createPasswordSession } from '../support/apiSessions'
import { expect, test } from '../support/screenshotFixtures'
import { openUserDetail, openUserList } from '../support/userSteps'

test('user list', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.pressButton('Open menu')
  await captureScreen('users/drawer')

  await app.openTab('Users')
  await expect(app.getText(/people/)).toBeVisible()
  await captureScreen('users/list')

  await app.pressButton('Role')
  await captureScreen('users/role-filter')
  await app.selectOption('Filler Boy')

  await app.page.getByRole('searchbox').fill('nobody')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('users/no-match')
})

test('user list loading', async ({ app, captureScreen }) => {
  await app.stallRequests('/users*')
  await openUserList(app)
  await captureScreen('users/loading')
})

test('user list error', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.disconnectApi()
  await app.openDrawerDestination('Users')
  await expect(app.getText('Couldn’t load users')).toBeVisible()
  await captureScreen('users/error')
})

test('new user form', async ({ app, captureScreen }) => {
  await openUserList(app)
  await app.pressButton('Add')
  await app.pressButton('Save and send invitation')
  await expect(app.getText('Enter their name.')).toBeVisible()
  await captureScreen('users/form-field-errors')

  await app.getField('Name').fill('Tunde Bakare')
  await app.getField('Login email').fill('tunde.bakare@example.com')
  await app.selectOption('Filler Boy')
  await app.page.getByRole('checkbox', { name: 'Ikeja' }).click()
  await captureScreen('users/form')

  await app.stallRequests('/users')
  await app.pressButton('Save and send invitation')
  await captureScreen('users/form-submitting')
})

test('new user form without a location', async ({ app, apiUrl, captureScreen }) => {
  const { user } = await createPasswordSession(apiUrl, logins.emails.admin)
  await app.page.route(`${apiUrl}/me`, (route) => route.fulfill({ json: { ...user, locations: [] } }))
  await openUserList(app)
  await app.pressButton('Add')
  await app.getButton('Add location').scrollIntoViewIfNeeded()
  await captureScreen('users/form-no-location')
})

test('user detail with the longest values', async ({ app, captureScreen }) => {
  await openUserDetail(app, 'Oluwadamilare')
  await expect(app.getText('Last sign-in')).toBeVisible()
  await captureScreen('users/detail-longest')

  await app.pressButton('Disable')
  await captureScreen('users/disable-dialog')
  await app.confirmDialog('Cancel')

  await app.pressButton('Edit')
  await app.getField('Login email').fill('damilare@example.com')
  await captureScreen('users/edit')

  await app.pressButton('Save changes')
  await captureScreen('users/email-change-dialog')
})

test('own user detail', async ({ app, captureScreen }) => {
  await openUserDetail(app, 'Amaka Okafor')
  await app.getText('History').evaluate((element) => element.scrollIntoView())
  await captureScreen('users/detail-sessions')

  await app.pressButton('Edit')
  await captureScreen('users/edit-self')
})

test('disabled user detail', async ({ app, captureScreen }) => {
  await openUserDetail(app, 'Emeka Uche')
  await expect(app.getButton('Enable')).toBeVisible()
  await captureScreen('users/detail-disabled')

  await app.pressButton('Back')
  await app.disconnectApi()
  await app.pressButton(/^Emeka Uche/)
  await expect(app.getText(/^Offline/)).toBeVisible()
  await captureScreen('users/detail-offline')
})

for (const state of ['waiting', 'sent', 'failed']) {
  test(`invitation ${state}`, async ({ app, apiUrl, captureScreen }) => {
    await app.page.route(`${apiUrl}/users/*`, async (route) => {
      const user = zUserDetail.parse(await (await route.fetch()).json())
      const invitation = { state, willRetry: false, createdAt: user.createdAt, sentAt: user.createdAt }
      await route.fulfill({ json: { ...user, invitation } })
    })
    await openUserDetail(app, 'Temitope Salami')
    await expect(app.getText(`Invitation ${state}`)).toBeVisible()
    await captureScreen(`users/invitation-${state}`)
    await app.page.unrouteAll({ behavior: 'ignoreErrors' })
  })
}

test('user deletion', async ({ app, captureScreen }) => {
  await openUserDetail(app, 'Temitope Salami')
  await app.pressButton('Delete user')
  await captureScreen('users/delete-dialog')
})

test('user detail loading and error', async ({ app, captureScreen }) => {
  await app.stallRequests('/users/*')
  await openUserDetail(app, 'Emeka Uche')
  await captureScreen('users/detail-loading')

  await expect(app.getText('Couldn’t load this user')).toBeVisible()
  await captureScreen('users/detail-error')
})

test('deleted user', async ({ app, apiUrl, captureScreen }) => {
  await app.page.route(`${apiUrl}/users/*`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  )
  await openUserDetail(app, 'Temitope Salami')
  await expect(app.getText(/as a user$/)).toBeVisible()
  await captureScreen('users/detail-deleted')
})
