import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import { listStationVehicles, PHOTO_UPLOAD_PATH } from '../support/registrationSteps'
import { Station } from '../support/Station'
import { openAdminVehicle } from '../support/vehicleSteps'

const openEditForm = async (app: AppDriver, station: Station, vehicle: api.VehicleDetail) => {
  await app.open(await station.getStaff('registrar'))
  await app.scanCode(`VT:${vehicle.tagId}`)
  await app.pressButton('Edit')
  await expect(app.getField('Registration number')).toHaveValue(vehicle.regNumber)
}

const saveChanges = async (app: AppDriver, { regNumber }: api.VehicleDetail) => {
  await app.pressButton('Save changes')
  await expect(app.getText(`${regNumber} saved.`)).toBeVisible()
}

test('a new capacity returns an approved vehicle to pending after a warning', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openEditForm(app, station, vehicle)
  await app.getField('Cylinder capacity').fill('16')

  await app.pressButton('Save changes')
  await expect(app.getText(/You changed: cylinder capacity\./)).toBeVisible()
  await app.confirmDialog('Save and send')

  await expect(app.getText(`${vehicle.regNumber} submitted for approval.`)).toBeVisible()
  expect(await listStationVehicles(station)).toMatchObject([{ status: 'pending', cylinderKg: '16.000' }])
})

test('replacing a photo keeps the approval', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openEditForm(app, station, vehicle)
  await app.pressButton('Remove photo 1')
  await app.confirmDialog('Remove')
  await app.pressButton('Choose')

  await saveChanges(app, vehicle)

  const [savedVehicle] = await listStationVehicles(station)
  expect(savedVehicle).toMatchObject({ status: 'approved', photoCount: 1 })
  expect(savedVehicle?.photoUrl).not.toBe(vehicle.photoUrl)
})

test('reloading a stale form keeps both users’ changes', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await openEditForm(app, station, vehicle)
  await app.getField('Make and model').fill('Toyota Camry')
  await app.pressButton('Take photo')
  const body = { version: vehicle.version, ownerName: 'Lagoon Transit Ltd' }
  await api.updateVehicle({ client: station.admin.client, path: { vehicle_id: vehicle.id }, body })

  await app.pressButton('Save changes')
  await expect(app.getText('Changed by someone else, reload.')).toBeVisible()
  await app.pressButton('Reload')
  await expect(app.getText(/someone else set it to Lagoon Transit Ltd/)).toBeVisible()
  await saveChanges(app, vehicle)

  expect(await listStationVehicles(station)).toMatchObject([
    { makeModel: 'Toyota Camry', ownerName: 'Lagoon Transit Ltd', photoCount: 2 },
  ])
})

test('a retry after a lost response is not reported as another user’s change', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await openEditForm(app, station, vehicle)
  await app.getField('Make and model').fill('Toyota Camry')
  await app.pressButton('Take photo')
  await app.dropNextResponse(PHOTO_UPLOAD_PATH)
  await app.pressButton('Save changes')
  await expect(app.getText('No connection – try again')).toBeVisible()

  await saveChanges(app, vehicle)

  expect(await listStationVehicles(station)).toMatchObject([{ makeModel: 'Toyota Camry', photoCount: 2 }])
})

test('an Admin moves a vehicle to another location', async ({ app, apiUrl, station }) => {
  const [vehicle, otherStation] = await Promise.all([
    station.createApprovedVehicle(),
    Station.create(apiUrl, station.admin),
  ])
  await app.open(station.admin)
  await openAdminVehicle(app, vehicle.regNumber)
  await app.pressButton('Edit')
  await app.pressButton(`Location: ${station.location.name}`)
  await app.page.getByRole('radio', { name: otherStation.location.name }).click()

  await saveChanges(app, vehicle)

  expect(await listStationVehicles(otherStation)).toMatchObject([{ id: vehicle.id, status: 'approved' }])
})
