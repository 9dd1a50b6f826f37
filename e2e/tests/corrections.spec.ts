import * as api from '@/services/generated'

import { expect, test } from '../support/fixtures'
import { correctQuantity, openReceipt, voidFill } from '../support/receiptSteps'

test('a void receipt and its replacement link to each other', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await openReceipt(app, fill.receiptNo)

  await correctQuantity(app, '4')
  await app.pressButton('Open the receipt it replaces')
  await expect(app.getText('VOID - not a valid receipt')).toBeVisible()

  await app.pressButton('Open the corrected receipt')
  await expect(app.getText('₦2,000.00')).toBeVisible()
})

test('changing Cash to Credit charges the account', async ({ app, station }) => {
  const account = await station.createAccount({ kind: 'credit', creditLimitMinor: 1_000_000 })
  const fill = await station.createFill({}, { accountId: account.id })
  await app.open(await station.getStaff('incharge'))
  await openReceipt(app, fill.receiptNo)

  await app.pressButton('Correct fill')
  await app.pressButton('Payment: Cash')
  await app.selectOption('Credit')
  await app.pressButton('Wrong payment')
  await app.pressButton('Void and replace')
  await app.confirmDialog('Void and replace')

  await expect(app.getText('₦5,250.00 owed')).toBeVisible()
})

test('a void without a replacement marks the receipt', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await openReceipt(app, fill.receiptNo)

  await app.pressButton('Correct fill')
  await app.selectOption('Void only')
  await app.pressButton('No gas delivered')
  await app.pressButton('Void receipt')
  await app.confirmDialog('Void receipt')

  await expect(app.getText('VOID - not a valid receipt')).toBeVisible()
  await expect(app.getButton('Correct fill')).toBeHidden()
})

test('an Admin corrects the price', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(station.admin)
  await app.openDrawerDestination('Receipts')
  await app.page.getByRole('searchbox').fill(fill.receiptNo)
  await expect(app.getRow(/-\d{8}-/)).toHaveCount(1)
  await app.getRow(fill.receiptNo).click()

  await app.pressButton('Correct fill')
  await app.getField('Price per kg').fill('520')
  await app.getField('Reason').fill('The new price was entered late')
  await app.pressButton('Void and replace')
  await app.confirmDialog('Void and replace')

  await expect(app.getText('₦520.00 /kg')).toBeVisible()
})

test('a correction whose response was lost ends on its one replacement', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await openReceipt(app, fill.receiptNo)
  await app.page.route(`${app.apiUrl}/receipts/*`, (route) => route.abort())
  await app.dropNextResponse('/fills/*/void')

  await correctQuantity(app, '4')
  await expect(app.getButton('Try again')).toBeVisible()
  await expect(app.getField('Quantity')).not.toBeEditable()
  // The connection returns with the retry, so no background refetch can close the form before the tap.
  await app.page.route(`${app.apiUrl}/fills/*/void`, async (route) => {
    await app.page.unroute(`${app.apiUrl}/receipts/*`)
    await route.continue()
  })
  await app.pressButton('Try again')

  await expect(app.getText('4.000 kg')).toBeVisible()
  const { data } = await api.listReceipts({ client: station.admin.client, query: { locationId: station.location.id } })
  expect(data.items).toHaveLength(2)
})

test('the form closes when someone else voids the receipt', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await openReceipt(app, fill.receiptNo)
  await app.pressButton('Correct fill')
  await app.getField('Quantity').fill('4')

  await voidFill(station, fill.id)

  await expect(app.getText('VOID - not a valid receipt')).toBeVisible()
  await expect(app.getText(station.admin.user.name)).toBeVisible()
})
