import { STORAGE_KEYS } from '../../dev/preview/controls'
import { createPasswordSession } from '../support/apiSessions'
import { fillVehicleForm, openNewDraft } from '../support/registrationSteps'
import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'
import { generateTagPayload } from '../support/Station'

/** The seeded registrar of Lekki Station and Ibadan Station. */
const OTHER_REGISTRAR_EMAIL = 'halima.bello@example.com'

test('draft that cannot be stored', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await app.page.evaluate(() => {
    const setItem = localStorage.setItem.bind(localStorage)
    Storage.prototype.setItem = (key, value) => {
      if (key === 'fillgate.drafts') {
        throw new Error('the disk is full')
      }
      setItem(key, value)
    }
  })
  await fillVehicleForm(app, 'FST-204-AB')
  await expect(app.getText(/^Couldn’t save this draft/)).toBeVisible()
  await captureScreen('registration/form-save-error')
})

test('camera denied for a photo', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await app.page.evaluate((key) => localStorage.setItem(key, 'denied'), STORAGE_KEYS.cameraPermission)
  await app.pressButton('Take photo')
  await app.getButton('Settings').scrollIntoViewIfNeeded()
  await captureScreen('registration/photo-camera-denied')
})

test('cylinder test date in the past', async ({ app, captureScreen }) => {
  await openNewDraft(app)
  await app.pressButton('Test due')
  await app.answerPicker('2025-03-14')
  await expect(app.getText(/^The cylinder test was due/)).toBeVisible()
  await captureScreen('registration/form-test-overdue')
})

test('vehicle of another location', async ({ app, captureScreen }) => {
  await app.open(await createPasswordSession(app.apiUrl, OTHER_REGISTRAR_EMAIL))
  await app.scanCode(getSampleCode('Pending'))
  await expect(app.getText(/belongs to another location/)).toBeVisible()
  await captureScreen('registration/scan-linked-other-location')
})

test('draft of another location', async ({ app, captureScreen }) => {
  await app.open(await createPasswordSession(app.apiUrl, OTHER_REGISTRAR_EMAIL))
  await app.scanCode(generateTagPayload())
  await fillVehicleForm(app, 'FST-204-AB')
  await app.pressButton('Back')
  await app.getRow('Ibadan Station').click()
  await app.selectOption('Lekki Station')
  await app.openTab('My submissions')
  await app.pressButton(/^FST-204-AB/)
  await expect(app.getButton('Move here')).toBeVisible()
  await captureScreen('registration/form-other-location')
})
