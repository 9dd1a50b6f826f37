import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/screenshotFixtures'

const RECEIPT_NUMBER = /-\d{8}-/
const LONGEST_VALUES = {
  locationName: 'Murtala Muhammed International Airport Road Mother Station 2',
  regNumber: 'WMW-8888-WMW',
  amountMinor: 9_999_999_999,
  balanceAfterMinor: 9_999_999_999,
  paymentType: 'credit',
  accountName: 'Ọ̀yọ́ <Haulage> & "Sons" Interstate Logistics Cooperative Ltd.',
  fillerName: 'Oluwadamilare Chukwuemeka Abdulrahman Ogunlade-Fashakin Snr.',
}

const showSharedImage = async (app: AppDriver): Promise<void> => {
  const image = (await app.readSharedContent('Share image')).toString('base64')
  await app.page.goto('about:blank')
  await app.page.setContent(`<img alt="Shared receipt" width="100%" src="data:image/png;base64,${image}">`)
}

test('receipt history', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Receipts')
  await expect(app.getRow(RECEIPT_NUMBER).first()).toBeVisible()
  await captureScreen('receipts/history')

  await app.page.getByRole('checkbox', { name: 'Void' }).click()
  await expect(app.getRow(/ Void /).first()).toBeVisible()
  await captureScreen('receipts/history-void')

  await app.page.getByRole('searchbox').fill('nothing')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('receipts/no-match')

  await app.pressButton('Export receipts')
  await captureScreen('receipts/export')
})

test('receipt history states', async ({ app, captureScreen }) => {
  await app.stallRequests('/receipts?*')
  await app.openAs('filler')
  await app.openTab('Receipts')
  await captureScreen('receipts/loading')

  await app.disconnectApi()
  await app.page.reload()
  await app.openTab('Receipts')
  await expect(app.getText('Couldn’t load receipts')).toBeVisible()
  await captureScreen('receipts/error')

  await app.restoreApi()
  await app.overrideResponse('/receipts?*', { items: [], nextCursor: null })
  await app.page.reload()
  await app.openTab('Receipts')
  await expect(app.getText('No receipts yet')).toBeVisible()
  await captureScreen('receipts/empty')
})

test('receipt', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await app.openTab('Receipts')
  await app
    .getRow(/ Advance IKJ/)
    .first()
    .click()
  await expect(app.getButton('Print')).toBeVisible()
  await captureScreen('receipts/receipt')

  await app.pressButton('Close')
  await app.disconnectApi()
  await app
    .getRow(/ Advance IKJ/)
    .first()
    .click()
  await expect(app.getText(/^Offline/)).toBeVisible()
  await captureScreen('receipts/receipt-offline')

  const html = await app.readSharedContent('Print')
  await showSharedImage(app)
  await captureScreen('receipts/shared-image')
  await app.page.setContent(html.toString())
  await captureScreen('receipts/printed')
})

test('void receipt with the longest values', async ({ app, captureScreen }) => {
  await app.overrideResponse('/receipts/*', LONGEST_VALUES)
  await app.openAs('incharge')
  await app.openTab('Receipts')
  await app.page.getByRole('checkbox', { name: 'Void' }).click()
  await app
    .getRow(/ Void /)
    .first()
    .click()
  await app.pressButton('Open the corrected receipt')
  await expect(app.getButton('Correct fill')).toBeVisible()
  await captureScreen('receipts/replacement')

  await app.pressButton('Open the receipt it replaces')
  await captureScreen('receipts/void')

  const html = await app.readSharedContent('Print')
  await showSharedImage(app)
  await captureScreen('receipts/void-shared-image')
  await app.page.setContent(html.toString())
  await captureScreen('receipts/void-printed')
})

test('correction form', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Receipts')
  await app
    .getRow(/ Advance \w+-/)
    .first()
    .click()
  await app.pressButton('Correct fill')
  await app.getField('Quantity').fill('999')
  await app.pressButton('Void and replace')
  await captureScreen('receipts/correction-errors')

  await app.selectOption('Void only')
  await app.pressButton('No gas delivered')
  await captureScreen('receipts/correction-void-only')

  await app.selectOption('Issue a corrected receipt')
  await app.pressButton('Payment: Advance')
  await captureScreen('receipts/correction-payment')
})

test('correction submission', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await app.openTab('Receipts')
  await app
    .getRow(/ Cash IKJ/)
    .first()
    .click()
  await app.pressButton('Correct fill')
  await app.getField('Quantity').fill('1.05')
  await app.pressButton('Wrong quantity')
  await captureScreen('receipts/correction')

  await app.disconnectApi()
  await app.pressButton('Void and replace')
  await captureScreen('receipts/correction-confirmation')

  await app.confirmDialog('Void and replace')
  await expect(app.getButton('Try again')).toBeVisible()
  await captureScreen('receipts/correction-unconfirmed')

  await app.stallRequests('/fills/*/void')
  await app.pressButton('Try again')
  await captureScreen('receipts/correction-submitting')
})
