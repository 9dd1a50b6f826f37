import * as api from '@/services/generated'

import {
  confirmVehicle,
  getFirstReceiptNumber,
  listReceipts,
  openFillForm,
  QUANTITY_FIELD,
  setPrice,
  submitQuantity,
} from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { suspendVehicle } from '../support/vehicleSteps'

test('a price change that the server reports writes nothing until the new amount is confirmed', async ({
  app,
  station,
}) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await app.getField(QUANTITY_FIELD).fill('10.5')
  await expect(app.getText('₦5,250.00')).toBeVisible()
  await app.page.route(
    `${app.apiUrl}/fills`,
    async (route) => {
      await setPrice(station, { pricePerKgMinor: 52_000 })
      await route.continue()
    },
    { times: 1 },
  )

  await app.pressButton('Generate receipt')
  await expect(app.getText('The amount is now ₦5,460.00')).toBeVisible()
  expect(await listReceipts(station)).toEqual([])
  await app.confirmDialog('Confirm ₦5,460.00')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
  expect(await listReceipts(station)).toMatchObject([{ amountMinor: 546_000 }])
})

test('a price change that arrives live needs confirmation too', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await app.getField(QUANTITY_FIELD).fill('10.5')
  await setPrice(station, { pricePerKgMinor: 52_000 })
  await expect(app.getText('₦5,460.00')).toBeVisible()

  await app.pressButton('Generate receipt')
  await app.confirmDialog('Cancel')

  await expect(app.getField(QUANTITY_FIELD)).toHaveValue('10.5')
  expect(await listReceipts(station)).toEqual([])
})

test('the form outlives its gate entry and continues with the next one', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  const { client } = await station.getStaff('entry')
  await openFillForm(app, station, vehicle.regNumber)
  await app.getField(QUANTITY_FIELD).fill('10.5')

  await api.closeGateEntry({ client, path: { gate_entry_id: vehicle.gateEntryId } })
  await expect(app.getText(/no longer in the queue/)).toBeVisible()
  await expect(app.getField(QUANTITY_FIELD)).toHaveValue('10.5')
  await api.createGateEntry({
    client,
    body: { vehicleId: vehicle.id, locationId: station.location.id, decision: 'allowed' },
  })
  await expect(app.getText(/no longer in the queue/)).toBeHidden()
  await app.pressButton('Generate receipt')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
})

test('the refusal of a closed gate entry disappears when the vehicle is admitted again', async ({ app, station }) => {
  const { id: vehicleId, gateEntryId, regNumber } = await station.createAdmittedVehicle()
  const { client } = await station.getStaff('entry')
  await openFillForm(app, station, regNumber)
  await api.closeGateEntry({ client, path: { gate_entry_id: gateEntryId } })
  await submitQuantity(app, '10.5')
  await expect(app.getText(/must pass the gate again/)).toBeVisible()

  await api.createGateEntry({ client, body: { vehicleId, locationId: station.location.id, decision: 'allowed' } })

  await expect(app.getText(/must pass the gate again/)).toBeHidden()
})

test('a suspension during the fill disables the receipt', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)

  await suspendVehicle(station, vehicle)

  await expect(app.getText('This vehicle is suspended and can’t be filled.')).toBeVisible()
  await expect(app.getButton('Generate receipt')).toBeDisabled()
})

test('cancelling a second arm scan returns to the quantity', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await app.getField(QUANTITY_FIELD).fill('10.5')

  await app.pressButton(/^Scan another arm/)
  await expect(app.getText('Point at the arm’s code')).toBeVisible()
  await app.pressButton('Back')

  await expect(app.getField(QUANTITY_FIELD)).toHaveValue('10.5')
})

test('leaving after a lost response warns that the fill may be saved', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await app.dropNextResponse('/fills')
  await submitQuantity(app, '4')
  await expect(app.getText('No connection – try again')).toBeVisible()

  await app.pressButton('Back')

  await expect(app.getText(`Leave ${vehicle.regNumber} without a receipt?`)).toBeVisible()
})

test('offline, a cached arm scan works but the fill is not sent', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await app.pressButton('Back')
  await app.disconnectApi()

  await confirmVehicle(app, vehicle.regNumber)
  await app.scanCode(station.arm.qrPayload)
  await submitQuantity(app, '4')

  await expect(app.getText(/^Offline · last checked/)).toBeVisible()
  await expect(app.getText('No connection – try again')).toBeVisible()
  await expect(app.getField(QUANTITY_FIELD)).toHaveValue('4')
  expect(await listReceipts(station)).toEqual([])
})
