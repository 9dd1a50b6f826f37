import * as api from '@/services/generated'

import type { ApiSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { setPrice } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'

/** Starts the app and waits for its subscription and the refetch that follows. After that it never polls. */
const openSubscribed = async (app: AppDriver, session: ApiSession) => {
  const socket = app.page.waitForEvent('websocket', (candidate) => candidate.url().endsWith('/events'))
  const refetch = socket
    .then((openedSocket) => openedSocket.waitForEvent('framereceived'))
    .then(() => app.page.waitForRequest(`${app.apiUrl}/me`))
  await app.open(session)
  await (await refetch).response()
}

test('an admitted vehicle appears in the queue', async ({ app, station }) => {
  await openSubscribed(app, await station.getStaff('filler'))

  const { regNumber } = await station.createAdmittedVehicle()

  await expect(app.getText(regNumber)).toBeVisible()
})

test('a new price appears in the queue', async ({ app, station }) => {
  await openSubscribed(app, await station.getStaff('filler'))
  await expect(app.getText(/₦500\.00/)).toBeVisible()

  await setPrice(station, { pricePerKgMinor: 52_000 })

  await expect(app.getText(/₦520\.00/)).toBeVisible()
})

test('a registration appears in the pending list and its badge', async ({ app, station }) => {
  await openSubscribed(app, await station.getStaff('incharge'))

  const { regNumber } = await station.createPendingVehicle()

  await expect(app.getText(regNumber)).toBeVisible()
  await expect(app.page.getByRole('tab', { name: 'Pending, 1' })).toBeVisible()
})

test('the pending badge updates while another tab is open', async ({ app, station }) => {
  await openSubscribed(app, await station.getStaff('incharge'))
  await app.openTab('Receipts')

  await station.createPendingVehicle()

  await expect(app.page.getByRole('tab', { name: 'Pending, 1' })).toBeVisible()
})

test('a rejection appears in My submissions', async ({ app, station }) => {
  const { id, version } = await station.createPendingVehicle()
  const { client } = await station.getStaff('incharge')
  await openSubscribed(app, await station.getStaff('registrar'))
  await app.openTab('My submissions')
  await expect(app.getText(/^KJA-/)).toBeVisible()

  await api.rejectVehicle({ client, path: { vehicle_id: id }, body: { version, reason: 'Plate is unreadable' } })

  await expect(app.getText(/Plate is unreadable/)).toBeVisible()
})

test('a gate decision appears in Today', async ({ app, station }) => {
  await openSubscribed(app, await station.createStaff('entry'))
  await app.openTab('Today')
  await expect(app.getText('No vehicles yet today')).toBeVisible()

  const { regNumber } = await station.createAdmittedVehicle()

  await expect(app.getText(regNumber)).toBeVisible()
})

test('a disabled user is signed out without an action of their own', async ({ app, station }) => {
  const filler = await station.getStaff('filler')
  await openSubscribed(app, filler)

  await api.disableUser({ client: station.admin.client, path: { user_id: filler.user.id } })

  await expect(app.getText('Account disabled, contact your admin.')).toBeVisible()
})

test('the queue is polled while the server refuses the socket', async ({ app, station }) => {
  await app.page.routeWebSocket('**/events', (socket) => socket.close({ code: 4503 }))
  await app.open(await station.getStaff('filler'))
  await expect(app.getText('No vehicles waiting')).toBeVisible()

  const { regNumber } = await station.createAdmittedVehicle()

  await expect(app.getText(regNumber)).toBeVisible({ timeout: 30_000 })
})
