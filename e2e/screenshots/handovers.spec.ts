import { expect, test } from '../support/screenshotFixtures'

const EMPTY_PAGE = { items: [], nextCursor: null }

test('my cash', async ({ app, captureScreen }) => {
  await app.openAs('filler')
  await app.openTab('My cash')
  await expect(app.getRow('Balanced').first()).toBeVisible()
  await captureScreen('handovers/my-cash')

  await app.disconnectApi()
  await app.getRow('Balanced').first().click()
  await expect(app.getText('Couldn’t load this handover')).toBeVisible()
  await app.pressButton('Back')
  await captureScreen('handovers/my-cash-offline')
})

test('my cash without fills', async ({ app, captureScreen }) => {
  await app.overrideResponse('/cash-handovers**', EMPTY_PAGE)
  await app.openAs('filler')
  await app.openTab('My cash')
  await expect(app.getText('No handovers yet')).toBeVisible()
  await captureScreen('handovers/my-cash-empty')
})

test('cash loading and error', async ({ app, captureScreen }) => {
  await app.stallRequests('/cash-handovers**')
  await app.openAs('incharge')
  await app.openTab('Cash')
  await captureScreen('handovers/cash-loading')

  await app.disconnectApi()
  await app.page.reload()
  await app.openTab('Cash')
  await expect(app.getText('Couldn’t load handovers')).toBeVisible()
  await captureScreen('handovers/cash-error')
})

test('cash count', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await app.openTab('Cash')
  await expect(app.getText('To count')).toBeVisible()
  await captureScreen('handovers/cash')

  await app.getRow('since').first().click()
  await expect(app.getField('Cash counted')).toBeVisible()
  await captureScreen('handovers/count')

  await app.getField('Cash counted').fill('100')
  await app.pressButton('Record handover')
  await captureScreen('handovers/count-short')

  await app.getField('Note').fill('A driver left without paying')
  await app.disconnectApi()
  await app.pressButton('Record handover')
  await expect(app.getButton('Try again')).toBeVisible()
  await captureScreen('handovers/count-unconfirmed')
})

test('count of fills that changed', async ({ app, captureScreen }) => {
  const refusal = { code: 'handover_changed', message: 'expected_minor changed' }
  await app.page.route(`${app.apiUrl}/cash-handovers`, (route) => route.fulfill({ status: 409, json: refusal }))
  await app.openAs('incharge')
  await app.openTab('Cash')
  await app.getRow('since').first().click()
  await app.getField('Cash counted').fill('99,999,999.99')
  await app.getField('Note').fill('Counted twice')

  const changedFills = {
    fillerName: 'Oluwadamilare Chukwuemeka Abdulrahman Ogunlade-Fashakin Snr.',
    expectedMinor: 9_999_999_999,
    totals: { cashFillCount: 214 },
    lastFillAt: new Date(),
  }
  await app.overrideResponse('/cash-handovers/pending?fillerId*', { items: [changedFills] })
  await app.pressButton('Record handover')
  await expect(app.getText(/when you began/)).toBeVisible()
  await captureScreen('handovers/count-changed')

  await app.overrideResponse('/cash-handovers/pending?fillerId*', EMPTY_PAGE)
  await app.pressButton('Record handover')
  await expect(app.getText('Nothing to count')).toBeVisible()
  await captureScreen('handovers/count-empty')
})

test('all handovers', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Cash handovers')
  await expect(app.getRow('Balanced').first()).toBeVisible()
  await captureScreen('handovers/list')

  await app.page.getByRole('checkbox', { name: 'Short' }).click()
  await app
    .getRow(/\d short$/)
    .first()
    .click()
  await expect(app.getText('Counted by')).toBeVisible()
  await captureScreen('handovers/detail-short')

  await app.pressButton('Back')
  await app.pressButton('Count cash')
  await expect(app.page.getByRole('dialog').getByRole('button').first()).toBeVisible()
  await captureScreen('handovers/choose-filler')
})

test('no handovers', async ({ app, captureScreen }) => {
  await app.overrideResponse('/cash-handovers**', EMPTY_PAGE)
  await app.openAs('admin')
  await app.openDrawerDestination('Cash handovers')
  await app.pressButton('Count cash')
  await expect(app.getText('Every Filler has handed over.')).toBeVisible()
  await captureScreen('handovers/choose-filler-empty')
})

test('corrected handover', async ({ app, captureScreen }) => {
  await app.openAs('incharge')
  await app.openTab('Cash')
  await app.getRow('corrected').first().click()
  await expect(app.getText('As corrected')).toBeVisible()
  await captureScreen('handovers/detail-corrected')
})
