import * as api from '@/services/generated'

import { selectDateRange } from '../support/dateSteps'
import { expect, test } from '../support/fixtures'
import { openReceipt, voidFill } from '../support/receiptSteps'

const MARKUP_NAME = `<b>Ọ̀yọ́</b> & "Сын's" 加气站`

for (const field of ['regNumber', 'receiptNo'] as const) {
  test(`search finds a receipt by the end of its ${field}`, async ({ app, station }) => {
    const fill = await station.createFill()
    await station.createFill()
    await app.open(await station.getStaff('filler'))
    await app.openTab('Receipts')
    await expect(app.getRow(station.location.code)).toHaveCount(2)

    await app.page.getByRole('searchbox').fill(` ${fill[field].slice(-6).toLowerCase()} `)

    await expect(app.getRow(station.location.code)).toHaveText([new RegExp(fill.receiptNo)])
  })
}

test('the payment filter leaves only receipts of that type', async ({ app, station }) => {
  const account = await station.createAccount({ kind: 'credit', creditLimitMinor: 1_000_000 })
  const creditFill = await station.createFill({ paymentType: 'credit' }, { accountId: account.id })
  await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Receipts')

  await app.pressButton('Payment')
  await app.selectOption('Credit')

  await expect(app.getRow(station.location.code)).toHaveText([new RegExp(creditFill.receiptNo)])
})

test('the date filter hides receipts outside its range', async ({ app, station }) => {
  await station.createFill()
  await app.open(await station.getStaff('filler'))
  await app.openTab('Receipts')

  await selectDateRange(app, '2020-01-01', '2020-01-31')

  await expect(app.getText('Nothing matches')).toBeVisible()
})

test('shared text uses the currency code and lines of at most 32 characters', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('filler'))
  await openReceipt(app, fill.receiptNo)

  const lines = (await app.readSharedContent('Share text')).toString().split('\n')

  expect(lines).toEqual(expect.arrayContaining([fill.receiptNo, 'Total: NGN 5,250.00']))
  expect(lines.filter((line) => line.length > 32)).toEqual([])
})

test('the shared image is the same in the dark theme as in the light theme', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('filler'))
  await openReceipt(app, fill.receiptNo)
  const lightImage = await app.readSharedContent('Share image')

  await app.page.emulateMedia({ colorScheme: 'dark' })
  await expect(app.getText('Share text')).toHaveCSS('color', 'rgb(241, 244, 248)')
  const darkImage = await app.readSharedContent('Share image')

  expect(lightImage.subarray(1, 4).toString()).toBe('PNG')
  expect(darkImage.equals(lightImage)).toBe(true)
})

test('markup characters and non-Latin letters in a name stay text', async ({ app, station, context }) => {
  const path = { location_id: station.location.id }
  await api.updateLocation({ client: station.admin.client, path, body: { name: MARKUP_NAME } })
  const fill = await station.createFill()
  await app.open(await station.getStaff('filler'))
  await openReceipt(app, fill.receiptNo)

  const text = (await app.readSharedContent('Share text')).toString()
  const html = (await app.readSharedContent('Print')).toString()

  const printedPage = await context.newPage()
  await printedPage.setContent(html)
  await expect(printedPage.getByRole('heading')).toHaveText(MARKUP_NAME)
  expect(text).toContain(MARKUP_NAME)
})

test('a void receipt is marked in shared text and in print', async ({ app, station }) => {
  const fill = await station.createFill()
  await voidFill(station, fill.id)
  await app.open(await station.getStaff('filler'))
  await openReceipt(app, fill.receiptNo)

  expect((await app.readSharedContent('Share text')).toString()).toMatch(/^VOID/)
  expect((await app.readSharedContent('Print')).toString()).toContain('VOID - not a valid receipt')
})

test('the CSV export holds the receipts that match the filters', async ({ app, station }) => {
  await station.createFill()
  const { voidedFill } = await voidFill(station, (await station.createFill()).id)
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Receipts')
  await app.page.getByRole('checkbox', { name: 'Void' }).click()

  await app.pressButton('Export receipts')
  await app.selectOption('Last 7 days')
  const csv = (await app.readSharedContent('Share CSV')).toString()

  expect(csv.trim().split('\n').slice(1)).toEqual([expect.stringContaining(voidedFill.receiptNo)])
})
