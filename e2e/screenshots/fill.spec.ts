import type { Queue, QueueItem } from '@/services/generated'
import * as api from '@/services/generated'

import logins from '../../dev/logins.json'
import { createPasswordSession } from '../support/apiSessions'
import type { AppDriver } from '../support/AppDriver'
import { choosePayment, confirmVehicle, QUANTITY_FIELD, submitQuantity } from '../support/fillSteps'
import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'

const ARM_CODE = getSampleCode('Ikeja Station, Dispenser 2, Arm B')

/** Starts the app as the Filler, with `changeQueue` applied to every queue response. */
const openWithQueue = async (app: AppDriver, changeQueue: (queue: Queue) => Partial<Queue>): Promise<void> => {
  const session = await createPasswordSession(app.apiUrl, logins.emails.filler)
  const locationId = session.user.locations[0]?.id ?? ''
  const { data: queue } = await api.getQueue({ client: session.client, query: { locationId } })
  await app.page.route(`${app.apiUrl}/queue*`, (route) => route.fulfill({ json: { ...queue, ...changeQueue(queue) } }))
  await app.open(session)
}

const refuseFills = (app: AppDriver, code: api.ErrorCode): Promise<unknown> =>
  app.page.route(`${app.apiUrl}/fills`, (route) => route.fulfill({ status: 409, json: { code, message: code } }))

test('queue', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await expect(app.getText('Price now')).toBeVisible()
  await captureScreen('fill/queue')

  await app.pressButton('Scan vehicle')
  await app.scanCode(getSampleCode('Pending'))
  await expect(app.getText(/has not been let in/)).toBeVisible()
  await captureScreen('fill/scan-not-admitted')

  const json = { result: 'approved', vehicle: { regNumber: 'FST-118-AA' }, recentReceiptId: 'receipt' }
  await app.page.route(`${app.apiUrl}/scans/vehicle*`, (route) => route.fulfill({ json }))
  await app.scanCode(getSampleCode('Approved, pays cash'))
  await expect(app.getButton('Show receipt')).toBeVisible()
  await captureScreen('fill/scan-just-filled')
})

test('queue loading', async ({ app, captureScreen }) => {
  await app.stallRequests('/queue*')
  await app.openAs('filler')
  await expect(app.getButton('Scan vehicle')).toBeVisible()
  await captureScreen('fill/queue-loading')
})

test('queue error', async ({ app, captureScreen }) => {
  await app.disconnectApi()
  await app.openAs('filler')
  await expect(app.getText('Couldn’t load the queue')).toBeVisible()
  await captureScreen('fill/queue-error')
})

test('queue empty', async ({ app, captureScreen }) => {
  await openWithQueue(app, () => ({ items: [] }))
  await expect(app.getText('No vehicles waiting')).toBeVisible()
  await captureScreen('fill/queue-empty')
})

test('missing price', async ({ app, captureScreen }) => {
  await openWithQueue(app, () => ({ pricePerKgMinor: null }))
  await expect(app.getText('Not set')).toBeVisible()
  await captureScreen('fill/queue-no-price')

  await app.pressButton(/^EKY-093-QB/)
  await captureScreen('fill/vehicle-no-price')
})

test('suspended vehicle', async ({ app, captureScreen }) => {
  const suspendItem = (item: QueueItem): QueueItem => ({ ...item, vehicle: { ...item.vehicle, status: 'suspended' } })
  await openWithQueue(app, ({ items }) => ({ items: items.map(suspendItem) }))
  await app.pressButton(/^LND-771-YC/)
  await captureScreen('fill/vehicle-suspended')
})

test('departed vehicle', async ({ app, captureScreen }) => {
  await openWithQueue(app, () => ({ items: [] }))
  await app.pressButton('Scan vehicle')
  await app.scanCode(getSampleCode('Already inside'))
  await expect(app.getText('No longer waiting')).toBeVisible()
  await captureScreen('fill/vehicle-departed')
})

test('vehicle and arm steps', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await app.pressButton(/^KJA-482-XA/)
  await captureScreen('fill/vehicle')

  await app.pressButton('Confirm and scan arm')
  await captureScreen('fill/arm')

  await app.scanCode(ARM_CODE)
  await expect(app.getField(QUANTITY_FIELD)).toBeVisible()
  await captureScreen('fill/form-empty')
})

test('fill form', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await confirmVehicle(app, 'KJA-482-XA')
  await app.scanCode(ARM_CODE)
  await app.getField(QUANTITY_FIELD).fill('105')
  await captureScreen('fill/form-invalid')

  await app.getField(QUANTITY_FIELD).fill('10.5')
  await choosePayment(app, 'Advance')
  await captureScreen('fill/form')

  await app.pressButton(/^Payment:/)
  await captureScreen('fill/payment-sheet')
})

test('fill form with the longest values', async ({ app, captureScreen }) => {
  const name = 'West African Interstate Haulage and Logistics Cooperative Ltd'
  const lengthenItem = (item: QueueItem): QueueItem => ({
    ...item,
    vehicle: { ...item.vehicle, regNumber: 'WMW-8888-MWM', makeModel: name, cylinderKg: '200' },
    account: { name, kind: 'credit', availableMinor: 9_999_999_999 },
  })
  await openWithQueue(app, ({ items }) => ({ pricePerKgMinor: 45_000_000, items: items.slice(0, 1).map(lengthenItem) }))
  await expect(app.getText('Price now')).toBeVisible()
  await captureScreen('fill/queue-longest')

  await confirmVehicle(app, 'WMW-8888-MWM')
  await app.scanCode(ARM_CODE)
  await choosePayment(app, 'Credit')
  await refuseFills(app, 'credit_limit_exceeded')
  await submitQuantity(app, '219.999')
  await expect(app.getText('This fill would go over the credit limit.')).toBeVisible()
  await captureScreen('fill/form-longest-refused')
})

test('price change', async ({ app, captureScreen }) => {
  let pricePerKgMinor = 50_000
  await openWithQueue(app, () => ({ pricePerKgMinor }))
  await refuseFills(app, 'price_changed')
  await confirmVehicle(app, 'APP-215-ZD')
  await app.scanCode(ARM_CODE)
  await app.getField(QUANTITY_FIELD).fill('10.5')
  pricePerKgMinor = 52_000
  await app.pressButton('Generate receipt')
  await expect(app.getText('The amount is now ₦5,460.00')).toBeVisible()
  await captureScreen('fill/price-change')

  await app.stallRequests('/fills')
  await app.confirmDialog('Confirm ₦5,460.00')
  await captureScreen('fill/form-submitting')
})

test('fill offline', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await confirmVehicle(app, 'EKY-093-QB')
  await app.scanCode(ARM_CODE)
  await app.getField(QUANTITY_FIELD).fill('4.2')
  await app.disconnectApi()
  await app.pressButton('Generate receipt')
  await expect(app.getText('No connection – try again')).toBeVisible()
  await captureScreen('fill/form-unconfirmed')

  await app.pressButton('Back')
  await captureScreen('fill/leave-unconfirmed')

  await app.confirmDialog('Leave')
  await captureScreen('fill/queue-offline')
})
