import { getFirstReceiptNumber } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { generateTagPayload } from '../support/Station'
import { suspendVehicle } from '../support/vehicleSteps'

test('scanning an admitted vehicle opens its fill', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))

  await app.pressButton('Scan vehicle')
  await app.scanCode(vehicle.tagShortCode)

  await expect(app.getButton('Confirm and scan arm')).toBeVisible()
  await expect(app.getText(vehicle.regNumber)).toBeVisible()
})

test('a vehicle that skipped the gate is sent back to it', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await app.open(await station.getStaff('filler'))

  await app.pressButton('Scan vehicle')
  await app.scanCode(vehicle.tagShortCode)

  await expect(app.getText(`${vehicle.regNumber} has not been let in. Send it to the gate first.`)).toBeVisible()
})

test('an unlinked tag is reported as not registered', async ({ app, station }) => {
  await app.open(await station.getStaff('filler'))

  await app.pressButton('Scan vehicle')
  await app.scanCode(generateTagPayload())

  await expect(app.getText('Tag not registered.')).toBeVisible()
})

test('scanning a vehicle that was just filled offers its receipt', async ({ app, station }) => {
  const tagCode = generateTagPayload()
  await station.createFill({}, { tagCode })
  await app.open(await station.getStaff('filler'))

  await app.pressButton('Scan vehicle')
  await app.scanCode(tagCode)
  await app.pressButton('Show receipt')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
})

test('"Left without filling" takes the vehicle off the queue', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))
  await app.pressButton(new RegExp(vehicle.regNumber))

  await app.pressButton('Left without filling')
  await app.confirmDialog('Left without filling')

  await expect(app.getText('No vehicles waiting')).toBeVisible()
})

test('a vehicle suspended after it entered is stopped before dispensing', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await suspendVehicle(station, vehicle)
  await app.open(await station.getStaff('filler'))

  await app.pressButton(new RegExp(vehicle.regNumber))

  await expect(app.getText('Do not fill this vehicle')).toBeVisible()
  await expect(app.getButton('Confirm and scan arm')).toBeHidden()
})

test('the available funds are shown as kg before dispensing', async ({ app, station }) => {
  const account = await station.createAccount({ kind: 'credit', creditLimitMinor: 300_000 })
  const vehicle = await station.createAdmittedVehicle({ accountId: account.id })
  await app.open(await station.getStaff('filler'))

  await app.pressButton(new RegExp(vehicle.regNumber))

  await expect(app.getText('Credit left: ₦3,000.00 Enough for 6 kg')).toBeVisible()
})
