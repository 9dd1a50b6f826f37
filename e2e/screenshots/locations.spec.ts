import { openAddForm, openLocation } from '../support/adminSteps'
import { expect, test } from '../support/screenshotFixtures'

const LONGEST_NAME = 'Murtala Muhammed International Airport Road Mother Station 2'

test('location list', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Locations')
  await expect(app.getButton(/^Ikeja Station/)).toBeVisible()
  await captureScreen('locations/list')

  await app.page.getByRole('searchbox').fill('nowhere')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('locations/no-match')

  await app.disconnectApi()
  await app.page.getByRole('searchbox').fill('Lekki')
  await expect(app.getText('Couldn’t load locations')).toBeVisible()
  await captureScreen('locations/error')
})

test('empty location list', async ({ app, captureScreen }) => {
  await app.overrideResponse('/locations*', { items: [] })
  await app.openAs('admin')
  await app.openDrawerDestination('Locations')
  await expect(app.getText('No locations yet')).toBeVisible()
  await captureScreen('locations/empty')
})

test('location form', async ({ app, captureScreen }) => {
  await openAddForm(app, 'Locations')
  await app.pressButton('Save location')
  await captureScreen('locations/form-errors')

  await app.pressButton(/^Time zone/)
  await app.page.getByRole('searchbox').fill('ind')
  await captureScreen('locations/time-zones')
  await app.selectOption('India')

  await app.getField('Name').fill(LONGEST_NAME)
  await app.getField('Code').fill('MMA2')
  await app.getField('Price per kg').fill('500')
  await app.pressButton('Save location')
  await captureScreen('locations/form-confirmation')

  await app.stallRequests('/locations')
  await app.confirmDialog('Save location')
  await captureScreen('locations/form-submitting')
})

test('location detail', async ({ app, captureScreen }) => {
  await openLocation(app, 'Ikeja Station')
  await captureScreen('locations/detail')

  await app.pressButton('Cancel')
  await captureScreen('locations/cancel-price')
  await app.confirmDialog('Keep price')

  await app.pressButton('Deactivate location')
  await captureScreen('locations/deactivate')
  await app.confirmDialog('Cancel')

  await app.pressButton('Add arm to Dispenser 1')
  await captureScreen('locations/add-arm')
})

test('location edit form offline', async ({ app, captureScreen }) => {
  await openLocation(app, 'Ikeja Station')
  await app.disconnectApi()
  await app.pressButton('Edit location')
  await expect(app.getText(/^Offline/)).toBeVisible()
  await captureScreen('locations/edit-offline')
})

test('inactive location without a price or dispensers', async ({ app, captureScreen }) => {
  const values = { name: LONGEST_NAME, active: false, currentPrice: null, scheduledPrices: [], dispensers: [] }
  await app.overrideResponse('/locations/*', values)
  await app.overrideResponse('/locations/*/prices*', { items: [] })
  await app.openAs('admin')
  await app.openDrawerDestination('Locations')
  await app.pressButton(/^Lekki Station/)
  await expect(app.getText('Not set')).toBeVisible()
  await captureScreen('locations/detail-empty')

  await app.pressButton('Price history')
  await expect(app.getText('No prices yet')).toBeVisible()
  await captureScreen('locations/price-history-empty')
})

test('price form', async ({ app, captureScreen }) => {
  await openLocation(app, 'Ikeja Station')
  await app.pressButton('Change price')
  await app.getField('New price per kg').fill('5,35')
  await app.pressButton('Set price')
  await captureScreen('locations/price-errors')

  await app.getField('New price per kg').fill('535')
  await app.selectOption('Later')
  await captureScreen('locations/price-scheduled')

  await app.pressButton('Schedule price')
  await captureScreen('locations/price-confirmation')
})

test('price history', async ({ app, captureScreen }) => {
  await openLocation(app, 'Ikeja Station')
  await app.pressButton('Price history')
  await expect(app.getText('Current')).toBeVisible()
  await captureScreen('locations/price-history')
})

test('location loading', async ({ app, captureScreen }) => {
  await app.stallRequests('/locations/*')
  await app.openAs('admin')
  await app.openDrawerDestination('Locations')
  await app.pressButton(/^Lekki Station/)
  await captureScreen('locations/detail-loading')
})

test('arm detail', async ({ app, captureScreen }) => {
  await openLocation(app, 'Ikeja Station')
  await app
    .getButton(/^Arm A/)
    .first()
    .click()
  await captureScreen('locations/arm')

  await app.pressButton('Deactivate arm')
  await captureScreen('locations/arm-deactivate')
  await app.confirmDialog('Cancel')

  await app.pressButton('Back')
  await app.pressButton(/Inactive$/)
  await captureScreen('locations/arm-inactive')
})
