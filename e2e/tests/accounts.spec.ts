import * as api from '@/services/generated'

import { recordTopup, selectVehicleToLink } from '../support/accountSteps'
import { openAccount, openAddForm } from '../support/adminSteps'
import { choosePayment, openFillForm, QUANTITY_FIELD } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { generateSuffix } from '../support/Station'

const CREDIT_ACCOUNT = {
  kind: 'credit',
  creditLimitMinor: 5_000_000,
  openingBalanceMinor: 100_000,
  openingBalanceNote: 'Brought forward',
} as const

test('an advance account that the Admin sets up pays for fills within its balance', async ({ app, station }) => {
  const name = `Yaba Cabs ${generateSuffix()}`
  const { regNumber } = await station.createAdmittedVehicle()
  await openAddForm(app, 'Customer accounts')
  await app.getField('Customer name').fill(name)
  await app.selectOption('Advance')
  await app.pressButton('Save account')
  await recordTopup(app, 'Record top-up', '3,000')
  await selectVehicleToLink(app, regNumber)
  await app.confirmDialog('Link vehicle')
  await expect(app.getText('Linked')).toBeVisible()

  await openFillForm(app, station, regNumber)
  await choosePayment(app, 'Advance')
  await app.getField(QUANTITY_FIELD).fill('10.5')
  await app.pressButton('Generate receipt')
  await expect(app.getText(`Not enough: ${name} holds only ₦3,000.00`)).toBeVisible()
  await app.getField(QUANTITY_FIELD).fill('4')
  await app.pressButton('Generate receipt')
  await expect(app.getText(new RegExp(`^${station.location.code}-\\d{8}-0001$`)).first()).toBeVisible()

  await openAccount(app, name)
  await expect(app.getButton(new RegExp(`^${regNumber}`))).toContainText(/−₦2,000\.00.*₦1,000\.00$/)
})

test('a top-up whose response is dropped is recorded once', async ({ app, station }) => {
  const account = await station.createAccount({ kind: 'advance' })
  await openAccount(app, account.name)
  await expect(app.getText('No activity yet')).toBeVisible()
  // The ledger is read from the same path, so only the response that created the entry is dropped.
  await app.page.route('**/accounts/*/entries', async (route) => {
    const response = await route.fetch()
    await (response.status() === 201 ? route.abort() : route.fulfill({ response }))
  })

  await recordTopup(app, 'Record top-up', '21,474,836.48')
  await expect(app.getButton('Try again')).toBeVisible()
  await expect(app.getField('Amount received')).not.toBeEditable()
  await app.pressButton('Try again')

  await expect(app.getText('+₦21,474,836.48')).toBeVisible()
  const { data } = await api.listAccountEntries({ client: station.admin.client, path: { account_id: account.id } })
  expect(data.items).toMatchObject([{ amountMinor: 2_147_483_648 }])
  await app.page.unrouteAll({ behavior: 'wait' })
})

test('an opening balance needs a note and becomes the first entry', async ({ app }) => {
  await openAddForm(app, 'Customer accounts')
  await app.getField('Customer name').fill(`Yaba Buses ${generateSuffix()}`)
  await app.getField('Credit limit').fill('1,00,000')
  await app.getField('Opening balance (optional)').fill('2 500')

  await app.pressButton('Save account')
  await expect(app.getText('Say where the opening balance comes from.')).toBeVisible()
  await app.getField('Note').fill('Old ledger')
  await app.pressButton('Save account')
  await expect(app.getText('A credit account that owes ₦2,500.00, with a limit of ₦100,000.00.')).toBeVisible()
  await app.confirmDialog('Save account')

  await expect(app.getText('₦97,500.00 available')).toBeVisible()
  await expect(app.getText('Old ledger')).toBeVisible()
})

test('an overpaid credit account is in credit', async ({ app, station }) => {
  await openAccount(app, (await station.createAccount(CREDIT_ACCOUNT)).name)

  await recordTopup(app, 'Record payment', '1500')

  await expect(app.getText('In credit')).toBeVisible()
  await expect(app.getText('₦500.00 in credit')).toBeVisible()
})

test('an adjustment can reduce the amount owed', async ({ app, station }) => {
  const account = await station.createAccount(CREDIT_ACCOUNT)
  await openAccount(app, account.name)
  await app.pressButton('Adjust balance')

  await app.selectOption('Customer owes less')
  await app.getField('Amount').fill('250')
  await app.getField('Note').fill('Agreed discount')
  await app.pressButton('Continue')
  await expect(app.getText(`${account.name} will owe ₦750.00.`)).toBeVisible()
  await app.confirmDialog('Adjust balance')

  await expect(app.getText('−₦250.00')).toBeVisible()
})

test('a limit below the amount owed shows the excess', async ({ app, station }) => {
  await openAccount(app, (await station.createAccount(CREDIT_ACCOUNT)).name)
  await app.pressButton('Edit account')

  await app.getField('Credit limit').fill('600')
  await app.pressButton('Save account')
  await expect(app.page.getByRole('alertdialog')).toContainText('credit fills will be refused')
  await app.confirmDialog('Save account')

  await expect(app.getText('₦400.00 over the limit')).toBeVisible()
})

test('linking a vehicle of another account names that account', async ({ app, station }) => {
  const previousAccount = await station.createAccount({ kind: 'advance' })
  const { regNumber } = await station.createApprovedVehicle({ accountId: previousAccount.id })
  await openAccount(app, (await station.createAccount(CREDIT_ACCOUNT)).name)

  await selectVehicleToLink(app, regNumber)
  await expect(app.page.getByRole('alertdialog')).toContainText(`It belongs to ${previousAccount.name}.`)
  await app.confirmDialog('Move vehicle')
  await app.pressButton('Back')

  await expect(app.getText('Vehicles 1')).toBeVisible()
})

test('an unlinked vehicle leaves the account', async ({ app, station }) => {
  const account = await station.createAccount(CREDIT_ACCOUNT)
  const { regNumber } = await station.createPendingVehicle({ accountId: account.id })
  await openAccount(app, account.name)
  await app.selectOption('Vehicles')

  await app.pressButton(`Unlink ${regNumber}`)
  await app.confirmDialog('Unlink')

  await expect(app.getText('No vehicles linked')).toBeVisible()
})

test('a fill in the ledger opens its receipt', async ({ app, station }) => {
  const account = await station.createAccount(CREDIT_ACCOUNT)
  const receipt = await station.createFill({ paymentType: 'credit' }, { accountId: account.id })
  await openAccount(app, account.name)

  await app.pressButton(/10\.5 kg/)

  await expect(app.getText(receipt.receiptNo).first()).toBeVisible()
})

test('the statement PDF lists the fills and keeps markup in the name as text', async ({ app, station, page }) => {
  const account = await station.createAccount({ ...CREDIT_ACCOUNT, openingBalanceNote: '<s>old</s> book' })
  const name = `${account.name} <i>Ọ̀ṣun</i> & "परिवहन"`
  await api.updateAccount({ client: station.admin.client, path: { account_id: account.id }, body: { name } })
  const receipt = await station.createFill({ paymentType: 'credit' }, { accountId: account.id })
  await openAccount(app, account.name)
  await app.pressButton('Statement')

  await page.setContent((await app.readSharedContent('Share PDF')).toString())

  await expect(page.getByRole('heading')).toHaveText(name)
  await expect(page.getByText('<s>old</s> book')).toBeVisible()
  const fillCells = page.getByRole('row', { name: receipt.receiptNo }).getByRole('cell')
  await expect(fillCells).toContainText([receipt.regNumber, '10.5', '500.00', '5,250.00', '6,250.00'])
})

test('the statement CSV covers the selected period', async ({ app, station }) => {
  await openAccount(app, (await station.createAccount(CREDIT_ACCOUNT)).name)
  await app.pressButton('Statement')

  const thisMonthCsv = (await app.readSharedContent('Share CSV')).toString()
  await app.selectOption('Last month')
  const lastMonthCsv = (await app.readSharedContent('Share CSV')).toString()

  expect(thisMonthCsv).toContain('Brought forward')
  expect(lastMonthCsv).not.toContain('Brought forward')
})
