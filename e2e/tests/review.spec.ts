import * as api from '@/services/generated'

import { expect, test } from '../support/fixtures'
import type { Station } from '../support/Station'
import { openVehicleRow } from '../support/vehicleSteps'

const fetchStatus = async (station: Station, { id }: api.VehicleDetail) =>
  (await api.getVehicle({ client: station.admin.client, path: { vehicle_id: id } })).data.status

const updateCapacity = async (station: Station, { id, version }: api.VehicleDetail, cylinderKg: string) => {
  const { client } = await station.getStaff('registrar')
  return (await api.updateVehicle({ client, path: { vehicle_id: id }, body: { version, cylinderKg } })).data
}

test('a rejection without a reason is blocked', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, vehicle.regNumber)

  await app.pressButton('Reject')
  await app.getField('Reason').fill('   ')
  await app.pressButton('Reject registration')

  await expect(app.getText('Enter a reason.')).toBeVisible()
  expect(await fetchStatus(station, vehicle)).toBe('pending')
})

test('the registrar sees the reason of a rejection', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, vehicle.regNumber)

  await app.pressButton('Reject')
  await app.getField('Reason').fill('The photo shows another car')
  await app.pressButton('Reject registration')
  await expect(app.getText('No registrations waiting.')).toBeVisible()
  await app.open(await station.getStaff('registrar'))
  await app.openTab('My submissions')

  await expect(app.getText('The photo shows another car')).toBeVisible()
  expect(await fetchStatus(station, vehicle)).toBe('rejected')
})

test('each decision opens the next registration until the queue is empty', async ({ app, station }) => {
  const firstVehicle = await station.createPendingVehicle()
  const secondVehicle = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await expect(app.page.getByRole('tab', { name: 'Pending, 2' })).toBeVisible()
  await openVehicleRow(app, firstVehicle.regNumber)
  await expect(app.getText('1 of 2 waiting')).toBeVisible()

  await app.pressButton('Approve')
  await expect(app.page.getByRole('heading', { name: secondVehicle.regNumber })).toBeVisible()
  await app.pressButton('Approve')

  await expect(app.getText('No registrations waiting.')).toBeVisible()
  expect(await fetchStatus(station, firstVehicle)).toBe('approved')
  expect(await fetchStatus(station, secondVehicle)).toBe('approved')
})

test('an edit during the review keeps the opened details and blocks the decision', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle({ cylinderKg: '14' })
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, vehicle.regNumber)

  await updateCapacity(station, vehicle, '90')

  await expect(app.getText('Changed by someone else, reload.')).toBeVisible()
  await expect(app.getText('14 kg')).toBeVisible()
  await expect(app.getButton('Approve')).toBeDisabled()
})

test('without live updates, a stale approval is refused until the reviewer reloads', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle({ cylinderKg: '14' })
  const subscribedMessage = JSON.stringify({ type: 'subscribed', heartbeatIntervalSeconds: 600 })
  await app.page.routeWebSocket('**/events', (socket) => socket.onMessage(() => socket.send(subscribedMessage)))
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, vehicle.regNumber)
  await updateCapacity(station, vehicle, '90')

  await app.pressButton('Approve')
  await expect(app.getText('Changed by someone else, reload.')).toBeVisible()
  expect(await fetchStatus(station, vehicle)).toBe('pending')
  await app.pressButton('Reload')
  await expect(app.getText('90 kg')).toBeVisible()
  await app.pressButton('Approve')

  await expect(app.getText(`${vehicle.regNumber} approved`)).toBeVisible()
})

test('an approval whose response was lost shows as approved, not as a conflict', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, vehicle.regNumber)
  await app.dropNextResponse('/vehicles/*/approve')

  await app.pressButton('Approve')

  await expect(app.getText(/^Approved .* by Idris Bello$/)).toBeVisible()
  await expect(app.getButton('Reload')).toBeHidden()
})

test('a resubmission shows the earlier reason and what changed', async ({ app, station }) => {
  const { id, version, regNumber } = await station.createPendingVehicle({ cylinderKg: '14' })
  const incharge = await station.getStaff('incharge')
  const path = { vehicle_id: id }
  const rejection = await api.rejectVehicle({ client: incharge.client, path, body: { version, reason: 'Wrong size' } })
  const editedVehicle = await updateCapacity(station, rejection.data, '16')
  await api.resubmitVehicle({ client: station.admin.client, path, body: { version: editedVehicle.version } })
  await app.open(incharge)

  await openVehicleRow(app, regNumber)

  await expect(app.getText('Earlier reason: Wrong size')).toBeVisible()
  await expect(app.getText('Before: 14 kg')).toBeVisible()
})

test('the queue is readable after an offline restart', async ({ app, station }) => {
  const { regNumber } = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await app.page.waitForFunction((text) => localStorage.getItem('fillgate.queries')?.includes(text), regNumber)

  await app.disconnectApi()
  await app.page.reload()

  await expect(app.getText(/^Offline/)).toBeVisible()
  await expect(app.getText(regNumber)).toBeVisible()
})

test('a double tap zooms the full-screen photo', async ({ app, station }) => {
  const { regNumber } = await station.createPendingVehicle()
  await app.open(await station.getStaff('incharge'))
  await openVehicleRow(app, regNumber)
  await app.pressButton('Enlarge photo 1 of 1')
  const photo = app.page.getByRole('img', { name: 'Photo 1 of 1' }).last()
  const getZoomFactor = () => photo.evaluate((image) => image.getBoundingClientRect().width / window.innerWidth)
  await expect.poll(getZoomFactor).toBeCloseTo(1)

  // The gallery's transparent gesture layer covers the photo.
  await photo.dblclick({ force: true })

  await expect.poll(getZoomFactor).toBeGreaterThan(2)
})
