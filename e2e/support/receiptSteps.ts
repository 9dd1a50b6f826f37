import { expect } from '@playwright/test'

import * as api from '@/services/generated'

import type { AppDriver } from './AppDriver'
import type { Station } from './Station'

export const voidFill = async (
  station: Station,
  fillId: string,
  replacement?: api.FillReplacement,
): Promise<api.FillVoidResult> => {
  const body = { reason: 'Wrong quantity', replacement }
  return (await api.voidFill({ client: station.admin.client, path: { fill_id: fillId }, body })).data
}

/** Opens a receipt from the Receipts tab of a Filler or an In-charge. */
export const openReceipt = async (app: AppDriver, receiptNo: string): Promise<void> => {
  await app.openTab('Receipts')
  await app.getRow(receiptNo).click()
  await expect(app.getButton('Share text')).toBeVisible()
}

/** Corrects the receipt on screen to `quantityKg`. */
export const correctQuantity = async (app: AppDriver, quantityKg: string): Promise<void> => {
  await app.pressButton('Correct fill')
  await app.getField('Quantity').fill(quantityKg)
  await app.pressButton('Wrong quantity')
  await app.pressButton('Void and replace')
  await app.confirmDialog('Void and replace')
}
