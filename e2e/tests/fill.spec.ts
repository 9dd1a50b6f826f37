import * as api from '@/services/generated'

import {
  allowSingleRequest,
  choosePayment,
  confirmVehicle,
  getFirstReceiptNumber,
  listReceipts,
  openFillForm,
  QUANTITY_FIELD,
  setPrice,
  submitQuantity,
} from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { Station } from '../support/Station'

test('a cash fill takes three taps, one scan and the digits', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))

  await app.pressButton(new RegExp(vehicle.regNumber))
  await app.pressButton('Confirm and scan arm')
  await app.scanCode(station.arm.qrPayload)
  await expect(app.getField(QUANTITY_FIELD)).toBeFocused()
  await app.page.keyboard.type('10.5')
  await app.pressButton('Generate receipt')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
  await expect(app.getText('₦5,250.00')).toBeVisible()
  expect(await listReceipts(station)).toMatchObject([{ amountMinor: 525_000, paymentType: 'cash' }])
})

test('closing the receipt returns to a queue without the vehicle', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await submitQuantity(app, '4')

  await app.pressButton('Close')

  await expect(app.getText('No vehicles waiting')).toBeVisible()
})

test('the receipt waits on one request', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)
  await allowSingleRequest(app, '/fills')

  await submitQuantity(app, '4')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
})

test('an arm of another location is refused', async ({ app, apiUrl, station }) => {
  const otherStation = await Station.create(apiUrl, station.admin)
  const vehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))
  await confirmVehicle(app, vehicle.regNumber)

  await app.scanCode(otherStation.arm.qrPayload)

  await expect(app.getText('This arm belongs to another location.')).toBeVisible()
  await expect(app.getField(QUANTITY_FIELD)).toBeHidden()
})

test('an inactive arm is refused', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await api.updateArm({ client: station.admin.client, path: { arm_id: station.arm.id }, body: { active: false } })
  await app.open(await station.getStaff('filler'))
  await confirmVehicle(app, vehicle.regNumber)

  await app.scanCode(station.arm.qrPayload)

  await expect(app.getText('This arm is out of service. Use another arm.')).toBeVisible()
})

test('8.29 kg at 76.50 is 634.19 in the preview and on the receipt', async ({ app, station }) => {
  await setPrice(station, { pricePerKgMinor: 7650 })
  const vehicle = await station.createAdmittedVehicle()
  await openFillForm(app, station, vehicle.regNumber)

  await app.getField(QUANTITY_FIELD).fill('8.29')
  await expect(app.getText('₦634.19')).toBeVisible()
  await app.pressButton('Generate receipt')

  await expect(getFirstReceiptNumber(app, station)).toBeVisible()
  await expect(app.getText('₦634.19')).toBeVisible()
})

for (const { quantityText, expectedText } of [
  { quantityText: '10,5', expectedText: '₦5,250.00' },
  { quantityText: '1,2.3', expectedText: 'Use digits and one decimal mark, such as 10.5.' },
]) {
  test(`the quantity ${quantityText} shows "${expectedText}"`, async ({ app, station }) => {
    const vehicle = await station.createAdmittedVehicle()
    await openFillForm(app, station, vehicle.regNumber)

    await app.getField(QUANTITY_FIELD).fill(quantityText)

    await expect(app.getText(expectedText)).toBeVisible()
  })
}

test.describe('with an advance of 3,000.00', () => {
  test.beforeEach(async ({ app, station }) => {
    const account = await station.createAccount({
      kind: 'advance',
      openingBalanceMinor: 300_000,
      openingBalanceNote: 'Deposit',
    })
    const vehicle = await station.createAdmittedVehicle({ accountId: account.id })
    await openFillForm(app, station, vehicle.regNumber)
  })

  test('no payment is preselected', async ({ app, station }) => {
    await submitQuantity(app, '4')

    await expect(app.getText('Pay ₦2,000.00 by')).toBeVisible()
    await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0)
    expect(await listReceipts(station)).toEqual([])
  })

  test('an unavailable payment says why', async ({ app }) => {
    await app.getField(QUANTITY_FIELD).fill('10.5')

    await app.pressButton(/^Payment:/)

    await expect(app.page.getByRole('radio', { name: /holds only ₦3,000.00/ })).toBeDisabled()
    await expect(app.page.getByRole('radio', { name: /has no credit account/ })).toBeDisabled()
  })

  test('5,250.00 is refused, and 4 kg leaves 1,000.00', async ({ app, station }) => {
    await choosePayment(app, 'Advance')

    await submitQuantity(app, '10.5')
    await expect(app.getText('The advance balance is too low for this fill.')).toBeVisible()
    await submitQuantity(app, '4')

    await expect(getFirstReceiptNumber(app, station)).toBeVisible()
    await expect(app.getText('₦1,000.00')).toBeVisible()
  })

  test('a refused payment keeps the quantity for a switch to cash', async ({ app, station }) => {
    await choosePayment(app, 'Advance')
    await submitQuantity(app, '10.5')
    await expect(app.getText('The advance balance is too low for this fill.')).toBeVisible()

    await choosePayment(app, 'Cash')
    await app.pressButton('Generate receipt')

    await expect(getFirstReceiptNumber(app, station)).toBeVisible()
    expect(await listReceipts(station)).toMatchObject([{ amountMinor: 525_000, paymentType: 'cash' }])
  })

  test('a lost response locks the values, and the retry shows the first receipt', async ({ app, station }) => {
    await choosePayment(app, 'Advance')
    await app.dropNextResponse('/fills')

    await submitQuantity(app, '4')
    await expect(app.getText('No connection – try again')).toBeVisible()
    await expect(app.getField(QUANTITY_FIELD)).not.toBeEditable()
    await expect(app.getButton(/^Payment:/)).toBeDisabled()
    expect(await listReceipts(station)).toHaveLength(1)
    await app.pressButton('Try again')

    await expect(getFirstReceiptNumber(app, station)).toBeVisible()
    await expect(app.getText('₦1,000.00')).toBeVisible()
    expect(await listReceipts(station)).toHaveLength(1)
  })
})
