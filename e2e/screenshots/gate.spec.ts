import { zGateEntryPage } from '@/services/generated/zod.gen'

import type { AppDriver } from '../support/AppDriver'
import { getSampleCode } from '../support/sampleCodes'
import { expect, test } from '../support/screenshotFixtures'
import { generateTagPayload } from '../support/Station'

const APPROVED_TAG = getSampleCode('Approved, advance account')

const CARDS = [
  { name: 'approved', code: APPROVED_TAG },
  { name: 'longest', code: getSampleCode('Approved, longest values') },
  { name: 'due-soon', code: getSampleCode('Cylinder test due soon') },
  { name: 'overdue', code: getSampleCode('Cylinder test overdue') },
  { name: 'pending', code: getSampleCode('Pending') },
  { name: 'rejected', code: getSampleCode('Rejected') },
  { name: 'suspended', code: getSampleCode('Suspended') },
  { name: 'inside', code: getSampleCode('Already inside') },
  { name: 'replaced', code: getSampleCode('Replaced tag') },
  { name: 'unregistered', code: generateTagPayload() },
]

/** Opens Today without its date filter, so that midnight cannot remove the seeded entries from the list. */
const openUnfilteredToday = async (app: AppDriver): Promise<void> => {
  await app.page.route(`${app.apiUrl}/gate-entries?*`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace('today=true', 'today=false') })
    const page = zGateEntryPage.parse(await response.json())
    const allowed = page.items.filter(({ decision }) => decision === 'allowed').length
    await route.fulfill({
      response,
      json: { ...page, todayCounts: { allowed, rejected: page.items.length - allowed } },
    })
  })
  await app.openTab('Today')
}

test.beforeEach(({ app }) => app.openAs('entry'))

for (const { name, code } of CARDS) {
  test(`gate card: ${name}`, async ({ app, captureScreen }) => {
    await app.scanCode(code)
    await expect(app.getButton('Back')).toBeVisible()
    await captureScreen(`gate/card-${name}`)
  })
}

test('gate camera after a decision', async ({ app, captureScreen }) => {
  const json = { regNumber: 'KJA-517-XA', decision: 'allowed' }
  await app.page.route(`${app.apiUrl}/gate-entries`, (route) => route.fulfill({ json }))
  await app.scanCode(APPROVED_TAG)
  await app.pressButton('Allow')
  await expect(app.getText('KJA-517-XA allowed in')).toBeVisible()
  await captureScreen('gate/scan-allowed')
})

test('gate reject sheet', async ({ app, captureScreen }) => {
  await app.scanCode(getSampleCode('Cylinder test overdue'))
  await app.pressButton('Reject')
  await app.pressButton('Reject vehicle')
  await expect(app.getText('Enter a reason.')).toBeVisible()
  await captureScreen('gate/reject-sheet')
})

test('gate card submitting', async ({ app, captureScreen }) => {
  await app.stallRequests('/gate-entries')
  await app.scanCode(APPROVED_TAG)
  await app.pressButton('Allow')
  await captureScreen('gate/card-submitting')
})

test('gate offline', async ({ app, captureScreen }) => {
  await app.scanCode(APPROVED_TAG)
  await app.pressButton('Back')
  await app.disconnectApi()
  await app.scanCode(APPROVED_TAG)
  await app.pressButton('Allow')
  await expect(app.getText('No connection – try again')).toBeVisible()
  await captureScreen('gate/card-offline')

  await app.pressButton('Back')
  await captureScreen('gate/scan-offline')

  await app.openTab('Today')
  await expect(app.getText('Couldn’t load today’s vehicles')).toBeVisible()
  await captureScreen('gate/today-error')
})

test('today', async ({ app, captureScreen }) => {
  await openUnfilteredToday(app)
  await expect(app.getText('Latest first')).toBeVisible()
  await captureScreen('gate/today')

  await app.pressButton(/^APP-215-ZD/)
  await captureScreen('gate/today-departure')
})

test('today loading', async ({ app, captureScreen }) => {
  await app.stallRequests('/gate-entries*')
  await app.openTab('Today')
  await captureScreen('gate/today-loading')
})

test('today empty', async ({ app, captureScreen }) => {
  const json = { items: [], nextCursor: null, todayCounts: { allowed: 0, rejected: 0 } }
  await app.page.route(`${app.apiUrl}/gate-entries*`, (route) => route.fulfill({ json }))
  await app.openTab('Today')
  await expect(app.getText('No vehicles yet today')).toBeVisible()
  await captureScreen('gate/today-empty')
})
