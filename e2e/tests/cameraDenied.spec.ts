import type { AppDriver } from '../support/AppDriver'
import { confirmVehicle, QUANTITY_FIELD } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { fillVehicleForm } from '../support/registrationSteps'
import { generateSuffix, generateTagPayload } from '../support/Station'

/** Requires the explanation and the link to Settings, then submits `code` in the manual field. */
const typeCode = async (app: AppDriver, fieldName: string, code: string): Promise<void> => {
  await expect(app.getText(/^Fillgate needs the camera/)).toBeVisible()
  await expect(app.getButton('Open Settings')).toBeVisible()
  await app.getField(fieldName).fill(code.toLowerCase())
  await app.pressButton('Continue')
}

test('the gate scan works without the camera', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await app.open(await station.getStaff('entry'))
  await app.setCameraPermission('denied')

  await typeCode(app, 'Tag code', vehicle.tagShortCode)

  await expect(app.getButton('Allow')).toBeVisible()
})

test('the queue scan works without the camera', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))
  await app.setCameraPermission('blocked')
  await app.pressButton('Scan vehicle')

  await typeCode(app, 'Tag code', vehicle.tagShortCode)

  await expect(app.getButton('Confirm and scan arm')).toBeVisible()
})

test('the arm scan works without the camera', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))
  await app.setCameraPermission('denied')
  await confirmVehicle(app, vehicle.regNumber)

  await typeCode(app, 'Arm code', station.arm.shortCode)

  await expect(app.getField(QUANTITY_FIELD)).toBeFocused()
})

test('the registration scan works without the camera', async ({ app, station }) => {
  await app.open(await station.getStaff('registrar'))
  await app.setCameraPermission('denied')

  await typeCode(app, 'Tag code', generateTagPayload())

  await expect(app.getButton('Submit for approval')).toBeVisible()
})

test('the scan of another tag for a draft works without the camera', async ({ app, station }) => {
  const tagCode = generateTagPayload()
  await app.open(await station.getStaff('registrar'))
  await app.setCameraPermission('denied')
  await typeCode(app, 'Tag code', tagCode)
  await fillVehicleForm(app, `ABC-${generateSuffix()}`)
  await station.createPendingVehicle({ tagCode })
  await app.pressButton('Submit for approval')

  await typeCode(app, 'Tag code', generateTagPayload())

  await expect(app.getField('Make and model')).toHaveValue('Toyota Corolla')
})

test('the tag replacement scan works without the camera', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await app.open(await station.getStaff('registrar'))
  await app.setCameraPermission('denied')
  await app.openTab('My submissions')
  await app.pressButton(new RegExp(vehicle.regNumber))
  await app.pressButton('Replace tag')

  await typeCode(app, 'Tag code', generateTagPayload())

  await expect(app.getButton('Scan a different tag')).toBeVisible()
})
