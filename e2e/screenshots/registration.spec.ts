import * as api from '@/services/generated'

import logins from '../../dev/logins.json'
import { createPasswordSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { fillVehicleForm, openNewDraft, PHOTO_UPLOAD_PATH, takePhotos } from '../support/registrationSteps'
import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'

const fetchSampleVehicle = async (app: AppDriver, status: api.VehicleStatus) => {
  const { client } = await createPasswordSession(app.apiUrl, logins.emails.registrar)
  const { data } = await api.listVehicles({ client, query: { status, limit: 1 } })
  return (await api.getVehicle({ client, path: { vehicle_id: data.items[0]?.id ?? '' } })).data
}

test('scan', async ({ app, captureScreen }) => {
  await app.openAs('registrar')
  await expect(app.page.getByTestId('camera')).toBeVisible()
  await captureScreen('registration/scan')

  await app.scanCode(getSampleCode('Replaced tag'))
  await expect(app.getText('This tag was replaced.')).toBeVisible()
  await captureScreen('registration/scan-replaced')

  await app.scanCode(getSampleCode('Approved, longest values'))
  await expect(app.getButton('View details')).toBeVisible()
  await captureScreen('registration/scan-linked-longest')
  await app.pressButton('Scan next')

  await app.scanCode(getSampleCode('Rejected'))
  await expect(app.getButton('Edit and submit again')).toBeVisible()
  await captureScreen('registration/scan-linked-rejected')
  await app.pressButton('Scan next')

  await app.disconnectApi()
  await app.scanCode(getSampleCode('Approved, longest values'))
  await expect(app.getText(/view only/)).toBeVisible()
  await captureScreen('registration/scan-linked-offline')
})

test('form', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await captureScreen('registration/form-empty')

  await app.pressButton('Submit for approval')
  await expect(app.getText('Enter the number on the plate.')).toBeVisible()
  await captureScreen('registration/form-errors')

  await fillVehicleForm(app, (await fetchSampleVehicle(app, 'approved')).regNumber)
  await app.pressButton('Test due')
  await app.answerPicker('2029-03-14')
  await takePhotos(app, 1)
  await app.getText('This number is already registered.').scrollIntoViewIfNeeded()
  await app.getText('Vehicle').scrollIntoViewIfNeeded()
  await captureScreen('registration/form-duplicate')

  await app.pressButton('View photo 1')
  await captureScreen('registration/photo-preview')
  await app.pressButton('Close')
  await app.pressButton('Remove photo 1')
  await captureScreen('registration/photo-remove')
})

test('account picker', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await app.pressButton('Customer account (optional)')
  const longestAccount = app.page.getByRole('radio', { name: /.{55}/ })
  await expect(longestAccount).toBeVisible()
  await captureScreen('registration/accounts')

  await app.page.getByRole('searchbox').fill('nobody')
  await expect(app.getText(/No account has that name/)).toBeVisible()
  await captureScreen('registration/accounts-no-match')

  await app.disconnectApi()
  await app.page.getByRole('searchbox').fill('metro')
  await expect(app.getText(/Couldn’t load the accounts/)).toBeVisible()
  await captureScreen('registration/accounts-error')

  await app.pressButton('Clear search')
  await longestAccount.click()
  await takePhotos(app, 2)
  await app.getButton(/^Customer account/).scrollIntoViewIfNeeded()
  await captureScreen('registration/form-offline-longest')
})

test('upload', async ({ app, captureScreen }) => {
  const vehicle = await fetchSampleVehicle(app, 'pending')
  await openNewDraft(app)
  await fillVehicleForm(app, 'FST-204-AB')
  await takePhotos(app, 3)
  await app.page.route(`${app.apiUrl}/vehicles`, (route) => route.fulfill({ status: 201, json: vehicle }))
  await app.stallRequests(PHOTO_UPLOAD_PATH)
  await app.page.route(app.apiUrl + PHOTO_UPLOAD_PATH, (route) => route.fulfill({ json: vehicle }), { times: 1 })
  await app.pressButton('Submit for approval')
  await expect(app.getText('Sending photo 2 of 3…')).toBeVisible()
  await captureScreen('registration/form-uploading')

  await app.pressButton('Back')
  await captureScreen('registration/form-stop')
  await app.confirmDialog('Stop and leave')
  await app.openTab('My submissions')
  await app.pressButton(/^FST-204-AB/)
  await expect(app.getButton('Finish sending')).toBeVisible()
  await captureScreen('registration/form-partly-sent')
})

for (const status of ['pending', 'rejected'] as const) {
  test(`success with status ${status}`, async ({ app, captureScreen }) => {
    const vehicle = await fetchSampleVehicle(app, status)
    await openNewDraft(app)
    await fillVehicleForm(app, 'FST-204-AB')
    await app.page.route(`${app.apiUrl}/vehicles`, (route) => route.fulfill({ status: 201, json: vehicle }))
    await app.pressButton('Submit for approval')
    await expect(app.getButton('Register another')).toBeVisible()
    await captureScreen(`registration/success-${status}`)
  })
}

test('rescan', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await fillVehicleForm(app, 'FST-204-AB')
  const json = { code: 'tag_already_linked', message: 'the tag is already linked' }
  await app.page.route(`${app.apiUrl}/vehicles`, (route) => route.fulfill({ status: 409, json }))
  await app.pressButton('Submit for approval')
  await expect(app.getText('Scan a new tag')).toBeVisible()
  await captureScreen('registration/rescan')
})

test('submissions', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await fillVehicleForm(app, 'FST-204-AB')
  await takePhotos(app, 1)
  await app.pressButton('Back')
  await app.openTab('My submissions')
  await expect(app.getText('Submitted')).toBeVisible()
  await captureScreen('registration/submissions')

  await app.pressButton('Delete draft: FST-204-AB')
  await captureScreen('registration/draft-delete')
  await app.confirmDialog('Cancel')

  await app.page.getByRole('radio', { name: /Rejected/ }).click()
  await expect(app.getText('Edit and submit again').first()).toBeVisible()
  await captureScreen('registration/submissions-rejected')

  await app.page.getByRole('searchbox').fill('nobody')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('registration/submissions-no-match')

  await app.disconnectApi()
  await app.pressButton('Clear search')
  await expect(app.getText(/view only/)).toBeVisible()
  await captureScreen('registration/submissions-offline')
})

test('submissions error', async ({ app, captureScreen }) => {
  await app.openAs('registrar')
  await app.disconnectApi()
  await app.openTab('My submissions')
  await expect(app.getText('Couldn’t load your submissions')).toBeVisible()
  await captureScreen('registration/submissions-error')
})

test('submissions empty and loading', async ({ app, captureScreen }) => {
  await app.page.route(`${app.apiUrl}/vehicles?*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }))
  await app.openAs('registrar')
  await app.openTab('My submissions')
  await expect(app.getText('No submissions yet')).toBeVisible()
  await captureScreen('registration/submissions-empty')

  await app.stallRequests('/vehicles?*')
  await app.page.getByRole('radio', { name: 'Pending' }).click()
  await captureScreen('registration/submissions-loading')
})
