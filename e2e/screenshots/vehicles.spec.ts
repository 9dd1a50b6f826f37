import { expect, test } from '../support/screenshotFixtures'
import { generateTagPayload } from '../support/Station'
import { openAdminVehicle, openVehicleRow, overrideVehicle } from '../support/vehicleSteps'

test('vehicle list', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Vehicles')
  await expect(app.getText('GGE-640-KT')).toBeVisible()
  await captureScreen('vehicles/list')

  await app.pressButton('Test due')
  await captureScreen('vehicles/test-filter')
  await app.page.getByRole('radio', { name: 'Test overdue' }).click()
  await expect(app.getText('MUS-307-QC')).toBeVisible()
  await captureScreen('vehicles/list-overdue')

  await openVehicleRow(app, 'MUS-307-QC')
  await captureScreen('vehicles/detail-overdue')
})

test('empty vehicle list', async ({ app, captureScreen }) => {
  await app.page.route(`${app.apiUrl}/vehicles*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }))
  await app.page.route(`${app.apiUrl}/vehicles/counts*`, (route) => route.fulfill({ json: { total: 0 } }))
  await app.openAs('admin')
  await app.openDrawerDestination('Vehicles')
  await expect(app.getText('No vehicles yet')).toBeVisible()
  await captureScreen('vehicles/empty')

  await app.page.getByRole('searchbox').fill('ZZZ')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('vehicles/no-match')

  await app.disconnectApi()
  await app.page.getByRole('searchbox').fill('KJA')
  await expect(app.getText('Couldn’t load vehicles')).toBeVisible()
  await captureScreen('vehicles/error')
})

test('vehicle detail and history', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await openAdminVehicle(app, 'KTU-274-GB')
  await captureScreen('vehicles/detail')

  await app.getButton('Full history').evaluate((button) => button.scrollIntoView({ block: 'center' }))
  await captureScreen('vehicles/detail-activity')

  await app.pressButton('Full history')
  await captureScreen('vehicles/history')
})

test('longest values and suspension', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await openAdminVehicle(app, 'WMW-8888-MWM')
  await app.getButton(/^Call/).scrollIntoViewIfNeeded()
  await captureScreen('vehicles/detail-longest')

  await app.pressButton('Suspend')
  await captureScreen('vehicles/suspend-sheet')
})

test('suspended vehicle', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await openAdminVehicle(app, 'AKD-663-FM')
  await captureScreen('vehicles/detail-suspended')

  await app.pressButton('Reinstate')
  await captureScreen('vehicles/reinstate-dialog')
})

test('registrar search', async ({ app, captureScreen }) => {
  await app.openAs('registrar')
  await app.pressButton('Find a vehicle')
  await app.page.getByRole('searchbox').fill('smk')
  await expect(app.getText('GGE-640-KT')).toBeHidden()
  await expect(app.getText('SMK-954-XE')).toBeVisible()
  await captureScreen('vehicles/registrar-search')

  await openVehicleRow(app, 'SMK-954-XE')
  await captureScreen('vehicles/registrar-rejected')
})

test('tag replacement', async ({ app, captureScreen }) => {
  const payload = generateTagPayload()
  await app.openAs('admin')
  await openAdminVehicle(app, 'FST-118-AA')
  await app.pressButton('Replace tag')
  await captureScreen('vehicles/replace-tag-scan')

  await app.scanCode(payload)
  await expect(app.getText('Pre-printed tag')).toBeVisible()
  await captureScreen('vehicles/replace-tag-confirm')

  await app.page.route(`${app.apiUrl}/vehicles/*/tag`, (route) => route.abort())
  await app.pressButton('Replace tag')
  await expect(app.getText('No connection – try again')).toBeVisible()
  await captureScreen('vehicles/replace-tag-error')

  await overrideVehicle(app, { tagId: payload.replace('VT:', ''), tagShortCode: '7K4M-92QD' })
  await app.pressButton('Replace tag')
  await expect(app.getText('Tag replaced')).toBeVisible()
  await captureScreen('vehicles/replace-tag-success')
})
