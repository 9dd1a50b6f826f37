import { expect, test } from '../support/screenshotFixtures'

test('user list', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.pressButton('Open menu')
  await captureScreen('users/drawer')

  await app.openTab('Users')
  await expect(app.getText(/people/)).toBeVisible()
  await captureScreen('users/list')

  await app.pressButton('Role')
  await captureScreen('users/role-filter')
  await app.page.getByRole('radio', { name: 'Filler Boy' }).click()

  await app.page.getByRole('searchbox').fill('nobody')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('users/no-match')
})

test('user list loading', async ({ app, captureScreen }) => {
  await app.stallRequests('/users*')
  await app.openAs('admin')
  await app.openDrawerDestination('Users')
  await captureScreen('users/loading')
})

test('user list error', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.disconnectApi()
  await app.openDrawerDestination('Users')
  await expect(app.getText('Couldn’t load users')).toBeVisible()
  await captureScreen('users/error')
})
