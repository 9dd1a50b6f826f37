import * as api from '@/services/generated'

import { expect, test } from '../support/fixtures'
import { generateSuffix, generateTagPayload, type Station } from '../support/Station'
import { openAdminVehicle, openVehicleRow, suspendVehicle } from '../support/vehicleSteps'

const fetchScanResult = async (station: Station, scannedCode: string) =>
  (await api.scanVehicle({ client: station.admin.client, query: { scannedCode } })).data.result

test('an Admin finds a vehicle by its owner', async ({ app, station }) => {
  const ownerName = `Owner ${generateSuffix()}`
  const vehicle = await station.createPendingVehicle({ ownerName })
  await app.open(station.admin)
  await app.openDrawerDestination('Vehicles')

  await app.page.getByRole('searchbox').fill(ownerName.toLowerCase())

  await expect(app.getText('1 vehicle')).toBeVisible()
  await expect(app.getText(vehicle.regNumber)).toBeVisible()
})

test('the test filter lists only overdue vehicles', async ({ app, station }) => {
  const ownerName = `Owner ${generateSuffix()}`
  const overdueVehicle = await station.createPendingVehicle({ ownerName, cylinderTestDueOn: '2020-01-31' })
  const otherVehicle = await station.createPendingVehicle({ ownerName })
  await app.open(station.admin)
  await app.openDrawerDestination('Vehicles')
  await app.page.getByRole('searchbox').fill(ownerName)

  await app.pressButton('Test due')
  await app.page.getByRole('radio', { name: 'Test overdue' }).click()

  await expect(app.getText('1 vehicle')).toBeVisible()
  await expect(app.getText(overdueVehicle.regNumber)).toBeVisible()
  await expect(app.getText(otherVehicle.regNumber)).toBeHidden()
})

test('a link from Overview replaces the earlier search with its filter', async ({ app }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Vehicles')
  await app.searchList('nobody')
  await app.openDrawerDestination('Overview')

  await app.pressButton(/overdue/)

  await expect(app.getButton('Test overdue')).toBeVisible()
  await expect(app.page.getByRole('searchbox')).toHaveValue('')
})

test('an Admin suspends a vehicle', async ({ app, station }) => {
  const { regNumber, tagShortCode } = await station.createApprovedVehicle()
  await app.open(station.admin)
  await openAdminVehicle(app, regNumber)

  await app.pressButton('Suspend')
  await app.pressButton('Unsafe cylinder')
  await app.pressButton('Suspend vehicle')
  await expect(app.getText('Suspended: Unsafe cylinder')).toBeVisible()
  expect(await fetchScanResult(station, tagShortCode)).toBe('suspended')
})

test('an Admin reinstates a suspended vehicle', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await suspendVehicle(station, vehicle)
  await app.open(station.admin)
  await openAdminVehicle(app, vehicle.regNumber)

  await app.pressButton('Reinstate')
  await app.confirmDialog('Reinstate')

  await expect(app.getButton('Suspend')).toBeVisible()
  expect(await fetchScanResult(station, vehicle.tagShortCode)).toBe('approved')
})

test('a registrar finds a vehicle by number and replaces its lost tag', async ({ app, station }) => {
  const { regNumber, tagShortCode } = await station.createApprovedVehicle()
  const newPayload = generateTagPayload()
  await app.open(await station.getStaff('registrar'))
  await app.pressButton('Find a vehicle')
  await app.searchList(regNumber.replace('-', '').toLowerCase())
  await openVehicleRow(app, regNumber)

  await app.pressButton('Replace tag')
  await app.scanCode(newPayload)
  await app.pressButton('Replace tag')

  await expect(app.getText('Tag replaced')).toBeVisible()
  expect(await fetchScanResult(station, newPayload)).toBe('approved')
  expect(await fetchScanResult(station, tagShortCode)).toBe('tag_replaced')
})

test('a tag of another vehicle is refused as a replacement', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  const otherVehicle = await station.createPendingVehicle()
  await app.open(station.admin)
  await openAdminVehicle(app, vehicle.regNumber)
  await app.pressButton('Replace tag')

  await app.scanCode(`VT:${otherVehicle.tagId}`)

  await expect(app.getText(`This tag belongs to ${otherVehicle.regNumber}. Scan an unused one.`)).toBeVisible()
})

test('a replacement whose response was lost is confirmed', async ({ app, station }) => {
  const { regNumber } = await station.createPendingVehicle()
  await app.open(station.admin)
  await openAdminVehicle(app, regNumber)
  await app.pressButton('Replace tag')
  await app.scanCode(generateTagPayload())
  await app.dropNextResponse('/vehicles/*/tag')

  await app.pressButton('Replace tag')

  await expect(app.getText('Tag replaced')).toBeVisible()
})
