import path from 'node:path'

import { expect, test } from '../support/screenshotFixtures'
import { PROJECT_DIRECTORY } from '../support/servers'
import { openVehicleRow, overrideVehicle } from '../support/vehicleSteps'

const PHOTO_NAMES = ['bus-green', 'bus-blue', 'truck-red']
const LONG_NAME = 'Oluwadamilare Chukwuemeka Interstate Haulage and Sons Limited'

test('queue and review', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await expect(app.getText(/3 waiting/)).toBeVisible()
  await captureScreen('review/queue')

  await openVehicleRow(app, 'KTU-739-EH')
  await captureScreen('review/resubmission')
  await app.pressButton('Back')

  await openVehicleRow(app, 'GGE-640-KT')
  await captureScreen('review/detail')

  await app.stallRequests('/vehicles/*/approve')
  await app.pressButton('Approve')
  await captureScreen('review/approving')
})

test('rejection and stale version', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await openVehicleRow(app, 'GGE-640-KT')
  await app.pressButton('Reject')
  await app.pressButton('Reject registration')
  await expect(app.getText('Enter a reason.')).toBeVisible()
  await captureScreen('review/reject-sheet')

  const reviewedAt = new Date().toISOString()
  await overrideVehicle(app, { version: 99, status: 'approved', reviewedAt, reviewedByName: 'Funmilayo Ajayi' })
  await app.page.route('**/reject', (route) =>
    route.fulfill({ status: 409, json: { code: 'stale_version', message: '' } }),
  )
  await app.pressButton('Wrong account')
  await app.pressButton('Reject registration')
  await expect(app.getButton('Reload')).toBeVisible()
  await captureScreen('review/stale')

  await app.pressButton('Reload')
  await captureScreen('review/already-decided')
})

test('longest values', async ({ app, captureScreen }) => {
  await overrideVehicle(app, {
    regNumber: 'WMW-8888-MWM',
    ownerName: LONG_NAME,
    ownerPhone: '+234800000000142',
    accountName: LONG_NAME,
    submittedByName: LONG_NAME,
    photoUrls: [],
    previousReview: {
      rejectReason: null,
      changes: [{ field: 'account', oldValue: 'Metro Cabs', newValue: LONG_NAME }],
      addedPhotoCount: 1,
      removedPhotoCount: 2,
    },
  })
  await app.openAs('incharge')
  await app.pressButton(/^GGE-640-KT/)
  await expect(app.getText('No photos')).toBeVisible()
  await captureScreen('review/longest')
})

test('photo viewer', async ({ app, captureScreen }) => {
  await overrideVehicle(app, { photoUrls: PHOTO_NAMES.map((name) => `/samples/${name}.jpg`) })
  await app.page.route(`${app.apiUrl}/samples/*`, (route) => {
    const fileName = path.basename(new URL(route.request().url()).pathname)
    return route.fulfill({ path: path.join(PROJECT_DIRECTORY, 'dev/sample-vehicles', fileName) })
  })
  await app.page.route(/truck-red\.jpg\?size=full/, (route) => route.abort())
  await app.openAs('incharge')
  await openVehicleRow(app, 'GGE-640-KT')
  await app.pressButton('Enlarge photo 1 of 3')
  await captureScreen('review/photo-viewer')

  await app.page.getByRole('radio', { name: 'Photo 3 of 3' }).click()
  await expect(app.getText('Couldn’t load the full photo.')).toBeVisible()
  await captureScreen('review/photo-error')
})

test('empty queue', async ({ app, captureScreen }) => {
  await app.page.route(`${app.apiUrl}/vehicles?*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }))
  await app.page.route(`${app.apiUrl}/vehicles/counts*`, (route) => route.fulfill({ json: { pending: 0, total: 0 } }))
  await app.openAs('incharge')
  await expect(app.getText('No registrations waiting.')).toBeVisible()
  await captureScreen('review/queue-empty')
})

test('queue loading and error', async ({ app, captureScreen }) => {
  await app.stallRequests('/vehicles**')
  await app.openAs('incharge')
  await expect(app.page.getByRole('progressbar')).toBeVisible()
  await captureScreen('review/queue-loading')

  await app.disconnectApi()
  await app.page.reload()
  await expect(app.getText('Couldn’t load registrations')).toBeVisible()
  await captureScreen('review/queue-error')
})

test('offline', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await openVehicleRow(app, 'GGE-640-KT')
  await app.disconnectApi()
  await app.pressButton('Approve')
  await expect(app.getText('No connection – try again')).toBeVisible()
  await captureScreen('review/offline')

  await app.pressButton('Back')
  await captureScreen('review/queue-offline')

  await app.pressButton(/^KTU-739-EH/)
  await expect(app.getText('Couldn’t load this registration')).toBeVisible()
  await captureScreen('review/error')
})
