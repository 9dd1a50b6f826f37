import * as api from '@/services/generated'

import logins from '../../dev/logins.json'
import { createPasswordSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'
import { openAdminVehicle, overrideVehicle } from '../support/vehicleSteps'

const openLinkedTag = async (app: AppDriver, sampleLabel: string) => {
  await app.openAs('registrar')
  await app.scanCode(getSampleCode(sampleLabel))
  await expect(app.getButton('View details')).toBeVisible()
}

test('rejected vehicle', async ({ app, captureScreen }) => {
  await openLinkedTag(app, 'Rejected')
  await app.pressButton('Edit and submit again')
  await expect(app.getButton('Save and submit again')).toBeVisible()
  await captureScreen('vehicle-edit/rejected')

  await overrideVehicle(app, { version: 99, ownerName: 'Lagoon Transit Ltd' })
  const json = { code: 'stale_version', message: 'the version is stale' }
  await app.page.route(`${app.apiUrl}/vehicles/*`, (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 409, json }) : route.fallback(),
  )
  await app.getField('Make and model').fill('Howo T5G')
  await app.pressButton('Save and submit again')
  await expect(app.getButton('Reload')).toBeVisible()
  await captureScreen('vehicle-edit/stale')

  await app.pressButton('Reload')
  await expect(app.getText(/Your changes are kept/)).toBeVisible()
  await captureScreen('vehicle-edit/reloaded')

  await app.pressButton('Back')
  await expect(app.getText('Discard your changes?')).toBeVisible()
  await captureScreen('vehicle-edit/discard')
})

test('approved vehicle with the longest values', async ({ app, captureScreen }) => {
  await openLinkedTag(app, 'Approved, longest values')
  await app.pressButton('Edit')
  await app.getField('Cylinder capacity').fill('15')
  await captureScreen('vehicle-edit/longest')

  await app.pressButton('Save changes')
  await captureScreen('vehicle-edit/approval-warning')

  await app.stallRequests('/vehicles/*')
  await app.confirmDialog('Save and send')
  await expect(app.getText('Sending the details…')).toBeVisible()
  await captureScreen('vehicle-edit/submitting')
})

test('suspended vehicle as Admin', async ({ app, captureScreen }) => {
  const admin = await createPasswordSession(app.apiUrl, logins.emails.admin)
  const { data } = await api.listVehicles({ client: admin.client, query: { status: 'suspended', limit: 1 } })
  await app.open(admin)
  await openAdminVehicle(app, data.items[0]?.regNumber ?? '')
  await app.pressButton('Edit')
  await app.getField('Cylinder capacity').fill('15.5')
  await app.pressButton('Save changes')
  await expect(app.getText('Locked while suspended.')).toBeVisible()
  await captureScreen('vehicle-edit/suspended')

  await app.pressButton(/^Location/)
  await captureScreen('vehicle-edit/location')
})

test('vehicle that does not load', async ({ app, captureScreen }) => {
  await openLinkedTag(app, 'Pending')
  await app.disconnectApi()
  await app.pressButton('Edit')
  await expect(app.getText('Couldn’t load this vehicle')).toBeVisible()
  await captureScreen('vehicle-edit/error')
})

test('vehicle that is loading', async ({ app, captureScreen }) => {
  await openLinkedTag(app, 'Pending')
  await app.stallRequests('/vehicles/*')
  await app.pressButton('Edit')
  await captureScreen('vehicle-edit/loading')
})
