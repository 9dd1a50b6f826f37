import * as api from '@/services/generated'

import { openAddForm, openLocation } from '../support/adminSteps'
import { expect, test } from '../support/fixtures'
import { generateSuffix, type Station } from '../support/Station'

const NEXT_YEAR = new Date().getFullYear() + 1

const getRequestOptions = ({ admin, location }: Station) => ({
  client: admin.client,
  path: { location_id: location.id },
})

test('a new location takes the time zone found by city', async ({ app }) => {
  const code = generateSuffix()
  await openAddForm(app, 'Locations')

  await app.getField('Name').fill(`Zonal ${code}`)
  await app.getField('Code').fill(` ${code.toLowerCase()} `)
  await app.pressButton('Time zone: Nigeria · Africa/Lagos')
  await app.page.getByRole('searchbox').fill('delhi')
  await app.selectOption('India')
  await app.pressButton('Save location')

  await expect(app.getText(`${code} · Asia/Kolkata`)).toBeVisible()
  await expect(app.getText('Not set')).toBeVisible()
})

test('a duplicate location code is reported at its field', async ({ app }) => {
  await openAddForm(app, 'Locations')

  await app.getField('Name').fill('Second Ikeja')
  await app.getField('Code').fill('ikj')
  await app.pressButton('Save location')

  await expect(app.getText('Another location already has this code.')).toBeVisible()
  await expect(app.getField('Code')).toBeFocused()
})

test('a rename keeps the time zone that another Admin set meanwhile', async ({ app, station }) => {
  await openLocation(app, station.location.name)
  await app.pressButton('Edit location')
  await app.getField('Name').fill(`${station.location.name} North`)
  await api.updateLocation({ ...getRequestOptions(station), body: { timeZone: 'Africa/Accra' } })

  await app.pressButton('Save location')

  await expect(app.getText(`${station.location.name} North`)).toBeVisible()
  await expect(app.getText(`${station.location.code} · Africa/Accra`)).toBeVisible()
})

test('a deactivated location can be activated again', async ({ app, station }) => {
  await openLocation(app, station.location.name)

  await app.pressButton('Deactivate location')
  await app.confirmDialog('Deactivate')
  await expect(app.getText(/^This location is inactive/)).toBeVisible()
  await app.pressButton('Activate')

  await expect(app.getButton('Deactivate location')).toBeVisible()
})

test('a new price is confirmed as parsed and ends the previous one', async ({ app, station }) => {
  await openLocation(app, station.location.name)
  await app.pressButton('Change price')

  await app.getField('New price per kg').fill('1,020.5')
  await app.pressButton('Set price')
  await expect(app.getText('Sell at ₦1,020.50 per kg?')).toBeVisible()
  await app.confirmDialog('Set price')
  await app.pressButton('Price history')

  await expect(app.getText(/ \/kg$|^Current$|^Ended$/)).toHaveText(['₦1,020.50 /kg', 'Current', '₦500.00 /kg', 'Ended'])
})

test('a scheduled price starts at the entered time in the location’s zone', async ({ app, station }) => {
  await api.updateLocation({ ...getRequestOptions(station), body: { timeZone: 'Asia/Kolkata' } })
  await openLocation(app, station.location.name)
  await app.pressButton('Change price')

  await app.getField('New price per kg').fill('520')
  await app.selectOption('Later')
  await app.pressButton(/^Date/)
  await app.answerPicker(`${NEXT_YEAR}-03-15`)
  await app.pressButton(/^Time/)
  await app.answerPicker('00:30')
  await app.pressButton('Schedule price')
  await app.confirmDialog('Schedule price')

  await expect(app.getText(`₦520.00 from 15 Mar ${NEXT_YEAR}, 00:30`)).toBeVisible()
  const { data: location } = await api.getLocation(getRequestOptions(station))
  expect(location.scheduledPrices).toMatchObject([{ effectiveFrom: `${NEXT_YEAR}-03-14T19:00:00Z` }])
})

test('a cancelled price stays in the history', async ({ app, station }) => {
  const body = { pricePerKgMinor: 52_000, effectiveFrom: `${NEXT_YEAR}-03-15T05:00:00Z` }
  await api.createPrice({ ...getRequestOptions(station), body })
  await openLocation(app, station.location.name)

  await app.pressButton('Cancel')
  await app.confirmDialog('Cancel price')

  await expect(app.getText(/^₦520.00 from/)).toBeHidden()
  await app.pressButton('Price history')
  await expect(app.getText('Cancelled')).toBeVisible()
})

test('a duplicate arm name is reported in the sheet', async ({ app, station }) => {
  await openLocation(app, station.location.name)
  await app.pressButton('Add arm to Dispenser 1')

  await app.getField('Name').fill('Arm A')
  await app.pressButton('Save')

  await expect(app.page.getByRole('dialog')).toContainText('This name is already used here.')
})

test('a deactivated arm is listed as inactive', async ({ app, station }) => {
  await openLocation(app, station.location.name)
  await app.pressButton(/^Arm A/)

  await app.pressButton('Deactivate arm')
  await app.confirmDialog('Deactivate')
  await app.pressButton('Back')

  await expect(app.getButton(/^Arm A/)).toContainText('Inactive')
})

test('markup in dispenser and arm names is printed as text', async ({ app, station, page }) => {
  await openLocation(app, station.location.name)
  await app.pressButton('Rename Dispenser 1')
  await app.getField('Name').fill('<i>Ọ̀nà</i> & "पंप"')
  await app.pressButton('Save')
  await app.pressButton(/^Arm A/)
  await app.pressButton('Rename arm')
  await app.getField('Name').fill("<u>'左'")
  await app.pressButton('Save')
  const fullLabel = `<i>Ọ̀nà</i> & "पंप", <u>'左'`
  await expect(app.getText(fullLabel)).toBeVisible()

  await page.setContent((await app.readSharedContent('Print code')).toString())

  await expect(page.getByRole('figure')).toContainText(fullLabel)
  await expect(page.getByRole('figure')).toContainText(station.arm.shortCode)
})
