import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'

test.beforeEach(({ app }) => app.openAs('entry'))

for (const permission of ['denied', 'blocked'] as const) {
  test(`camera ${permission}`, async ({ app, captureScreen }) => {
    await app.setCameraPermission(permission)
    await expect(app.getText('Camera is turned off')).toBeVisible()
    await captureScreen(`scan/camera-${permission}`)
  })
}

test('camera', async ({ app, captureScreen }) => {
  await app.pressButton('Turn torch on')
  await captureScreen('scan/torch')

  await app.pressButton('Turn torch off')
  await app.scanCode(getSampleCode('Ikeja Station, Dispenser 1, Arm A'))
  await expect(app.getText('That is an arm code. Scan a vehicle tag.')).toBeVisible()
  await captureScreen('scan/unexpected-kind')
})

test('checking a code', async ({ app, captureScreen }) => {
  await app.stallRequests('/scans/vehicle*')
  await app.scanCode(getSampleCode('Pending'))
  await expect(app.getText('Checking…')).toBeVisible()
  await captureScreen('scan/checking')
})

test('manual entry', async ({ app, captureScreen }) => {
  await app.pressButton('Type code')
  await captureScreen('scan/manual-entry')

  await app.getField('Tag code').fill('KJA-482')
  await app.pressButton('Continue')
  await expect(app.getText('Not a recognised code.')).toBeVisible()
  await captureScreen('scan/manual-entry-error')
})
