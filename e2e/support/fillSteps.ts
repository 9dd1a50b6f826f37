import { expect, type Locator } from '@playwright/test'

import * as api from '@/services/generated'

import type { AppDriver } from './AppDriver'
import type { Station } from './Station'

export const QUANTITY_FIELD = 'Quantity in kg'

/** From the queue: selects the vehicle and confirms it, which opens the arm scanner. */
export const confirmVehicle = async (app: AppDriver, regNumber: string): Promise<void> => {
  await app.pressButton(new RegExp(`^${regNumber}`))
  await app.pressButton('Confirm and scan arm')
}

/** Starts the app as the station's Filler and goes as far as the quantity field. */
export const openFillForm = async (app: AppDriver, station: Station, regNumber: string): Promise<void> => {
  await app.open(await station.getStaff('filler'))
  await confirmVehicle(app, regNumber)
  await app.scanCode(station.arm.qrPayload)
  await expect(app.getField(QUANTITY_FIELD)).toBeFocused()
}

export const choosePayment = async (app: AppDriver, name: string): Promise<void> => {
  await app.pressButton(/^Payment:/)
  await app.page.getByRole('radio', { name: new RegExp(`^${name}`) }).click()
  await expect(app.page.getByRole('dialog')).toBeHidden()
}

export const submitQuantity = async (app: AppDriver, quantityText: string): Promise<void> => {
  await app.getField(QUANTITY_FIELD).fill(quantityText)
  await app.pressButton('Generate receipt')
}

/** Answers the next request to `pathGlob` and leaves every other API request unanswered. */
export const allowSingleRequest = async (app: AppDriver, pathGlob: string): Promise<void> => {
  await app.stallRequests('/**')
  await app.page.route(app.apiUrl + pathGlob, (route) => route.continue(), { times: 1 })
}

export const listReceipts = async ({ admin, location }: Station): Promise<api.ReceiptSummary[]> =>
  (await api.listReceipts({ client: admin.client, query: { locationId: location.id } })).data.items

export const setPrice = async ({ admin, location }: Station, body: api.PriceCreate): Promise<void> => {
  await api.createPrice({ client: admin.client, path: { location_id: location.id }, body })
}

/** Finds the number of the station's first receipt on the screen. */
export const getFirstReceiptNumber = (app: AppDriver, { location }: Station): Locator =>
  app.getText(new RegExp(`^${location.code}-\\d{8}-0001$`))
