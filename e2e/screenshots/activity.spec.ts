import { expect, test } from '../support/screenshotFixtures'

test('activity', async ({ app, page, captureScreen }) => {
  await app.openAs('incharge')
  await app.openTab('Activity')
  await expect(app.getText('Sales today')).toBeVisible()
  await captureScreen('activity/content')

  await page.waitForFunction(() => localStorage.getItem('fillgate.queries')?.includes('byPaymentType'))
  await app.disconnectApi()
  await page.reload()
  await app.openTab('Activity')
  await expect(app.getText(/^Offline/)).toBeVisible()
  await captureScreen('activity/offline')
})

test('activity without entries', async ({ app, page, captureScreen }) => {
  const totals = { amountMinor: 0, fillCount: 0, quantityKg: '0' }
  await page.route(`${app.apiUrl}/activity*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }))
  await page.route(`${app.apiUrl}/reports/sales*`, (route) => {
    const businessDate = new URL(route.request().url()).searchParams.get('endDate')
    return route.fulfill({ json: { totals, series: [{ ...totals, businessDate, hour: 0 }], vehiclesInsideCount: 0 } })
  })
  await app.openAs('incharge')
  await app.openTab('Activity')
  await expect(app.getText('No fills yet')).toBeVisible()
  await captureScreen('activity/empty')
})

test('activity loading and error', async ({ app, page, captureScreen }) => {
  await app.stallRequests('/activity*')
  await app.stallRequests('/reports/*')
  await app.openAs('incharge')
  await app.openTab('Activity')
  await captureScreen('activity/loading')

  await app.disconnectApi()
  await page.reload()
  await app.openTab('Activity')
  await expect(app.getText('Couldn’t load activity')).toBeVisible()
  await captureScreen('activity/error')
})
