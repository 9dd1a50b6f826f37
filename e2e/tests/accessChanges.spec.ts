import { once } from 'node:events'

import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import { Station } from '../support/Station'

const readStoredData = (app: AppDriver): Promise<string> => app.page.evaluate(() => JSON.stringify(localStorage))

/** Opens a Filler's queue and waits until its vehicle is cached. `adminRequest` addresses that Filler. */
const openCachedQueue = async (app: AppDriver, station: Station) => {
  const [filler, { regNumber }] = await Promise.all([station.getStaff('filler'), station.createAdmittedVehicle()])
  await app.open(filler)
  await expect.poll(() => readStoredData(app)).toContain(regNumber)
  const adminRequest = { client: station.admin.client, path: { user_id: filler.user.id } }
  return { adminRequest, regNumber, token: filler.token }
}

type ChangeApplier = (app: AppDriver, sendChange: () => Promise<unknown>) => Promise<unknown>

/** Holds the app's requests until the tap, because a periodic refetch could otherwise remove the tapped tab. */
const applyChangeAndTap: ChangeApplier = async (app, sendChange) => {
  const release = new AbortController()
  const released = once(release.signal, 'abort')
  await app.page.route(`${app.apiUrl}/**`, (route) => released.then(() => route.fallback()))
  await sendChange()
  await app.openTab('Receipts')
  release.abort()
}

const applyChangeOnly: ChangeApplier = (_app, sendChange) => sendChange()

const CHANNELS = [
  { name: 'at the next request, with the socket blocked', isSocketBlocked: true, applyChange: applyChangeAndTap },
  { name: 'without a tap, through the socket', isSocketBlocked: false, applyChange: applyChangeOnly },
]

for (const { name, isSocketBlocked, applyChange } of CHANNELS) {
  test.describe(name, () => {
    test.beforeEach(async ({ page }) => {
      if (isSocketBlocked) {
        await page.routeWebSocket(/\/events$/, () => undefined)
      }
    })

    test('a disabled Filler is signed out, told why, and keeps no data', async ({ app, station }) => {
      const { adminRequest, regNumber, token } = await openCachedQueue(app, station)

      await applyChange(app, () => api.disableUser(adminRequest))

      await expect(app.getText('Account disabled, contact your admin.')).toBeVisible()
      await expect(app.getButton('Sign in')).toBeVisible()
      await expect.poll(() => readStoredData(app)).not.toContain(regNumber)
      expect(await readStoredData(app)).not.toContain(token)
    })

    test('a revoked session returns to sign-in with an explanation', async ({ app, station }) => {
      const { adminRequest } = await openCachedQueue(app, station)

      await applyChange(app, () => api.signOutEverywhere(adminRequest))

      await expect(app.getText('Your session has ended. Sign in again.')).toBeVisible()
      await expect(app.getButton('Sign in')).toBeVisible()
    })

    test('a role change opens the new role’s screens and keeps no data', async ({ app, station }) => {
      const { adminRequest, regNumber } = await openCachedQueue(app, station)

      await applyChange(app, () => api.updateUser({ ...adminRequest, body: { role: 'registrar' } }))

      await expect(app.page.getByRole('tab')).toHaveText([/Scan/, /My submissions/])
      await expect.poll(() => readStoredData(app)).not.toContain(regNumber)
    })

    test('a location change opens the new location and keeps no data', async ({ app, apiUrl, station }) => {
      const { location } = await Station.create(apiUrl, station.admin)
      const { adminRequest, regNumber } = await openCachedQueue(app, station)

      await applyChange(app, () => api.updateUser({ ...adminRequest, body: { locationIds: [location.id] } }))

      await expect(app.getText(location.name)).toBeVisible()
      await expect(app.page.getByText(regNumber)).toHaveCount(0)
      await expect.poll(() => readStoredData(app)).not.toContain(regNumber)
    })
  })
}
