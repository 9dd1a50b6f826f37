import { recordTopup } from '../support/accountSteps'
import { openAccount, openAddForm } from '../support/adminSteps'
import { selectDateRange } from '../support/dateSteps'
import { expect, test } from '../support/screenshotFixtures'

const EMPTY_PAGE = { items: [], nextCursor: null }

test('account list', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Customer accounts')
  await expect(app.getButton(/^Lagoon Transit/)).toBeVisible()
  await captureScreen('accounts/list')

  await app.page.getByRole('checkbox', { name: 'Running low' }).click()
  await app.page.getByRole('searchbox').fill('Metro')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('accounts/no-match')

  await app.disconnectApi()
  await app.page.getByRole('checkbox', { name: 'Credit' }).click()
  await expect(app.getText('Couldn’t load accounts')).toBeVisible()
  await captureScreen('accounts/error')
})

test('empty account list', async ({ app, captureScreen }) => {
  await app.overrideResponse('/accounts*', EMPTY_PAGE)
  await app.openAs('admin')
  await app.openDrawerDestination('Customer accounts')
  await expect(app.getText('No accounts yet')).toBeVisible()
  await captureScreen('accounts/empty')
})

test('account form', async ({ app, captureScreen }) => {
  await openAddForm(app, 'Customer accounts')
  await app.pressButton('Save account')
  await captureScreen('accounts/form-errors')

  await app.getField('Customer name').fill('Island Shuttles')
  await app.getField('Credit limit').fill('750,000')
  await app.getField('Opening balance (optional)').fill('120000')
  await app.getField('Note').fill('Brought forward')
  await captureScreen('accounts/form')

  await app.pressButton('Save account')
  await captureScreen('accounts/form-confirmation')
})

test('credit account', async ({ app, captureScreen }) => {
  await openAccount(app, 'Lagoon Transit')
  await expect(app.getButton(/ kg · /).first()).toBeVisible()
  await captureScreen('accounts/credit')

  await app.pressButton('Edit account')
  await app.getField('Credit limit').fill('1,500,000')
  await app.pressButton('Save account')
  await captureScreen('accounts/limit-confirmation')
})

test('advance account with the longest values', async ({ app, captureScreen }) => {
  await openAccount(app, 'Trans-Saharan')
  await expect(app.page.getByRole('progressbar')).toBeHidden()
  await captureScreen('accounts/advance-longest')

  await app.stallRequests('/accounts/*/entries')
  await recordTopup(app, 'Record top-up', '99,999,999.99')
  await captureScreen('accounts/topup-submitting')
})

test('overpaid account without activity or vehicles', async ({ app, captureScreen }) => {
  await app.overrideResponse('/accounts/*', { balanceMinor: -2_500_000, vehicleCount: 0 })
  await app.overrideResponse('/accounts/*/entries*', EMPTY_PAGE)
  await app.overrideResponse('/vehicles*', EMPTY_PAGE)
  await openAccount(app, 'Harbour Haulage')
  await expect(app.getText('No activity yet')).toBeVisible()
  await captureScreen('accounts/in-credit')

  await app.selectOption('Vehicles')
  await expect(app.getText('No vehicles linked')).toBeVisible()
  await captureScreen('accounts/vehicles-empty')
})

test('entries with notes', async ({ app, captureScreen }) => {
  const fill = { id: 'fill', regNumber: 'WMW-8888-WMW', receiptNo: 'IKJ-20270106-0013', quantityKg: '105.000' }
  const entries = [
    { kind: 'topup', amountMinor: -9_999_999_999, note: 'Transfer 0042 from Harbour Haulage for December and January' },
    { kind: 'adjustment', amountMinor: -5_250_000, note: 'Wrong quantity', fill },
    { kind: 'fill', amountMinor: 5_250_000, isFillVoid: true, fill },
  ]
  const items = entries.map((entry) => ({
    ...entry,
    id: entry.kind,
    balanceAfterMinor: -61_250_000,
    createdAt: new Date(),
  }))
  await app.overrideResponse('/accounts/*/entries*', { items, nextCursor: null })
  await openAccount(app, 'Harbour Haulage')
  await expect(app.getText('Payment received')).toBeVisible()
  await captureScreen('accounts/entry-notes')
})

test('payment', async ({ app, captureScreen }) => {
  await openAccount(app, 'Lagoon Transit')
  await app.pressButton('Record payment')
  await app.getField('Amount received').fill('400000')
  await captureScreen('accounts/payment')

  await app.pressButton('Continue')
  await captureScreen('accounts/payment-confirmation')

  await app.disconnectApi()
  await app.confirmDialog('Record payment')
  await expect(app.getButton('Try again')).toBeVisible()
  await captureScreen('accounts/payment-unconfirmed')

  await app.pressButton('Back')
  await captureScreen('accounts/payment-leave')

  await app.confirmDialog('Leave')
  await captureScreen('accounts/offline')
})

test('adjustment', async ({ app, captureScreen }) => {
  await openAccount(app, 'Metro Cabs')
  await app.pressButton('Adjust balance')
  await app.pressButton('Continue')
  await captureScreen('accounts/adjustment-errors')
})

test('account vehicles', async ({ app, captureScreen }) => {
  await openAccount(app, 'Harbour Haulage')
  await app.selectOption('Vehicles')
  await expect(app.getButton(/^Unlink/).first()).toBeVisible()
  await captureScreen('accounts/vehicles')

  await app
    .getButton(/^Unlink/)
    .first()
    .click()
  await captureScreen('accounts/unlink')
  await app.confirmDialog('Cancel')

  await app.pressButton('Link vehicle')
  await expect(app.getButton(/Linked to/).first()).toBeVisible()
  await captureScreen('accounts/link')

  await app
    .getButton(/Linked to/)
    .first()
    .click()
  await captureScreen('accounts/link-move')
})

test('statement', async ({ app, captureScreen }) => {
  await openAccount(app, 'Lagoon Transit')
  await app.pressButton('Statement')
  await expect(app.getText('Closing balance')).toBeVisible()
  await captureScreen('accounts/statement')

  await selectDateRange(app, '2020-01-01', '2020-01-31')
  await expect(app.getText('No activity in this period')).toBeVisible()
  await captureScreen('accounts/statement-empty')
})

test('statement loading and too large', async ({ app, captureScreen }) => {
  await app.stallRequests('/accounts/*/statement*')
  await openAccount(app, 'Lagoon Transit')
  await app.pressButton('Statement')
  await captureScreen('accounts/statement-loading')

  const json = { code: 'validation_failed', message: 'too many entries', fieldErrors: { endDate: 'too many entries' } }
  await app.page.route('**/statement*', (route) => route.fulfill({ status: 422, json }))
  await app.selectOption('Last month')
  await expect(app.getText('Too many entries to show')).toBeVisible()
  await captureScreen('accounts/statement-too-large')
})
