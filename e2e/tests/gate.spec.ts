import { addDays, format } from 'date-fns'

import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { allowSingleRequest } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { generateTagPayload, type Station } from '../support/Station'

const openCard = async (app: AppDriver, station: Station, code: string): Promise<void> => {
  await app.open(await station.getStaff('entry'))
  await app.scanCode(code)
  await expect(app.getButton('Back')).toBeVisible()
}

const openCachedCard = async (app: AppDriver, station: Station, code: string): Promise<void> => {
  await openCard(app, station, code)
  await app.pressButton('Back')
  await app.disconnectApi()
  await app.scanCode(code)
}

const listEntries = async (station: Station): Promise<api.GateEntrySummary[]> => {
  const { client } = await station.getStaff('entry')
  return (await api.listGateEntries({ client, query: { locationId: station.location.id } })).data.items
}

test('a pending vehicle has no Allow button', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()

  await openCard(app, station, vehicle.tagShortCode)

  await expect(app.getText('Pending approval')).toBeVisible()
  await expect(app.getButton('Allow')).toBeHidden()
})

test('an overdue cylinder test removes the Allow button', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle({ cylinderTestDueOn: '2025-01-31' })

  await openCard(app, station, vehicle.tagShortCode)

  await expect(app.getText('Cylinder test overdue')).toBeVisible()
  await expect(app.getButton('Allow')).toBeHidden()
})

test('an unlinked tag is reported as not registered', async ({ app, station }) => {
  await openCard(app, station, generateTagPayload())

  await expect(app.getText('Tag not registered.')).toBeVisible()
})

test('Allow opens an entry, and a second scan shows that the vehicle is inside', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openCard(app, station, vehicle.tagShortCode)

  await app.pressButton('Allow')
  await expect(app.getText(`${vehicle.regNumber} allowed in`)).toBeVisible()
  await app.scanCode(vehicle.tagShortCode)

  await expect(app.getText('Already inside.')).toBeVisible()
  expect(await listEntries(station)).toMatchObject([{ vehicleId: vehicle.id, state: 'open' }])
})

test('the card shows a refusal when another user admitted the vehicle first', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  const { client } = await station.createStaff('entry')
  await openCard(app, station, vehicle.tagShortCode)
  await api.createGateEntry({
    client,
    body: { vehicleId: vehicle.id, locationId: station.location.id, decision: 'allowed' },
  })

  await app.pressButton('Allow')

  await expect(app.getText('Already inside.')).toBeVisible()
  await expect(app.getButton('Allow')).toBeHidden()
})

test('a rejection is listed in Today with its reason', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openCard(app, station, vehicle.tagShortCode)

  await app.pressButton('Reject')
  await app.pressButton('Plate doesn’t match')
  await app.pressButton('Reject vehicle')
  await expect(app.getText(`${vehicle.regNumber} turned away`)).toBeVisible()
  await expect(app.page.getByRole('dialog')).toBeHidden()
  await app.openTab('Today')

  await expect(app.getText(/^\d\d:\d\d · Plate doesn’t match$/)).toBeVisible()
})

test('"Left without filling" in Today expires the entry', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('entry'))
  await app.openTab('Today')

  await app.pressButton(new RegExp(vehicle.regNumber))
  await app.confirmDialog('Left without filling')

  await expect(app.getText('Not filled')).toBeVisible()
  expect(await listEntries(station)).toMatchObject([{ state: 'expired' }])
})

test('repeating Allow after a lost response admits the vehicle once', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openCard(app, station, vehicle.tagShortCode)
  await app.dropNextResponse('/gate-entries')

  await app.pressButton('Allow')
  await expect(app.getText('No connection – try again')).toBeVisible()
  await expect(app.getButton('Reject')).toBeDisabled()
  await app.pressButton('Allow')

  await expect(app.getText(`${vehicle.regNumber} allowed in`)).toBeVisible()
  expect(await listEntries(station)).toHaveLength(1)
})

test('a rejection that could not be sent keeps its reason', async ({ app, station }) => {
  const vehicle = await station.createPendingVehicle()
  await openCard(app, station, vehicle.tagShortCode)
  await app.disconnectApi()
  await app.pressButton('Reject')
  await app.getField('Reason').fill('Smell of gas')
  await app.pressButton('Reject vehicle')
  await expect(app.getText('No connection – try again')).toBeVisible()

  await app.restoreApi()
  await app.pressButton('Reject')

  await expect(app.getText(`${vehicle.regNumber} turned away`)).toBeVisible()
  expect(await listEntries(station)).toMatchObject([{ reason: 'Smell of gas' }])
})

test('offline, a cached scan is marked with its age', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()

  await openCachedCard(app, station, vehicle.tagShortCode)

  await expect(app.getText(vehicle.regNumber)).toBeVisible()
  await expect(app.getText('Offline · last checked just now')).toBeVisible()
})

test('offline, a cached approval does not tell the user to let the vehicle in', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()

  await openCachedCard(app, station, vehicle.tagShortCode)

  await expect(app.getText('Let it in only if Allow succeeds')).toBeVisible()
})

test('the card and Allow each wait on one request', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await allowSingleRequest(app, '/scans/vehicle*')
  await openCard(app, station, vehicle.tagShortCode)

  await allowSingleRequest(app, '/gate-entries')
  await app.pressButton('Allow')

  await expect(app.getText(`${vehicle.regNumber} allowed in`)).toBeVisible()
})

test('the plate, the test warning and both buttons fit a 320 × 568 screen', async ({ app, station }) => {
  const cylinderTestDueOn = format(addDays(Date.now(), 10), 'yyyy-MM-dd')
  const vehicle = await station.createApprovedVehicle({ cylinderTestDueOn })
  await app.page.setViewportSize({ width: 320, height: 568 })

  await openCard(app, station, vehicle.tagShortCode)

  await expect(app.getText(vehicle.regNumber)).toBeInViewport({ ratio: 1 })
  await expect(app.getText(/Remind the driver/)).toBeInViewport({ ratio: 1 })
  await expect(app.getButton('Allow')).toBeInViewport({ ratio: 1 })
  await expect(app.getButton('Reject')).toBeInViewport({ ratio: 1 })
})
