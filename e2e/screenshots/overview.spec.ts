import type { SalesReport } from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/screenshotFixtures'

const DAY_MS = 24 * 60 * 60 * 1000

const getPastDate = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10)

const getBars = (app: AppDriver) => app.page.getByRole('group', { name: 'Sales chart' }).getByRole('button')

const fulfillReport = (app: AppDriver, name: string, json: object) =>
  app.page.route(`${app.apiUrl}/reports/${name}*`, (route) => route.fulfill({ json }))

const buildSalesReport = (totals: SalesReport['totals']): SalesReport => {
  const name = 'Oluwadamilare Chukwuemeka Abdulrahman Adebayo-Okonkwo Junior'
  const location = { ...totals, locationId: 'first', locationName: name }
  return {
    totals,
    previousTotals: { ...totals, amountMinor: totals.amountMinor * 2 },
    series: [6, 5, 4, 3, 2, 1, 0].map((dayCount) => ({ ...totals, businessDate: getPastDate(dayCount), hour: null })),
    byPaymentType: [{ ...totals, paymentType: 'advance' }],
    byLocation: [location, { ...location, locationId: 'second' }],
    byArm: [{ ...location, armId: 'arm', armLabel: 'Arm A', dispenserLabel: 'Dispenser 1' }],
    byFiller: [{ ...totals, fillerId: 'filler', fillerName: name }],
    vehiclesInsideCount: 0,
  }
}

test('overview', async ({ app, page, captureScreen }) => {
  await app.openAs('admin')
  await expect(getBars(app)).toHaveCount(7)
  await captureScreen('overview/week')

  await app.pressButton(/^Show all .* By arm$/)
  await page.getByRole('group', { name: 'By location' }).evaluate((card) => card.scrollIntoView())
  await captureScreen('overview/breakdowns')

  await app.pressButton(/^Change location/)
  await captureScreen('overview/location-sheet')
})

test('overview periods', async ({ app, page, captureScreen }) => {
  // The seed has no sales in the first hours of a day, so the app shows the previous one.
  await page.clock.setSystemTime(Date.now() - DAY_MS)
  await app.openAs('admin')
  await app.selectOption('Today')
  await expect(app.getText(/^Sales · \d+ \w+$/)).toBeVisible()
  await captureScreen('overview/today')

  await app.selectOption('30 days')
  await getBars(app).nth(20).click()
  await captureScreen('overview/month-selected-bar')

  await app.pressButton('Dates')
  await app.pressButton(/^From/)
  await app.answerPicker(getPastDate(364))
  await app.pressButton('Apply')
  await expect(app.getText(/^Sales · .*\d{4}/)).toBeVisible()
  await captureScreen('overview/year')
})

test('overview with the longest values', async ({ app, page, captureScreen }) => {
  await fulfillReport(
    app,
    'sales',
    buildSalesReport({ amountMinor: 9_999_999_999, fillCount: 19_999, quantityKg: '199999.999' }),
  )
  await app.openAs('admin')
  await getBars(app).first().click()
  await captureScreen('overview/longest')

  await page.getByRole('group', { name: 'By Filler' }).scrollIntoViewIfNeeded()
  await captureScreen('overview/longest-breakdowns')
})

test('overview without sales', async ({ app, captureScreen }) => {
  await fulfillReport(app, 'sales', buildSalesReport({ amountMinor: 0, fillCount: 0, quantityKg: '0' }))
  await fulfillReport(app, 'attention', {
    testDueSoonCount: 0,
    testOverdueCount: 0,
    accountNearLimitCount: 0,
    accountLowBalanceCount: 0,
    locationWithoutPriceCount: 0,
    shortHandoverCount: 0,
    voidCount: 0,
  })
  await app.openAs('admin')
  await expect(app.getText('No sales in this period')).toBeVisible()
  await captureScreen('overview/empty')
})

test('first-run checklist', async ({ app, page, captureScreen }) => {
  const report = {
    hasLocation: false,
    hasPrice: false,
    hasArm: false,
    hasUsers: false,
    hasTags: false,
    locationId: null,
  }
  await fulfillReport(app, 'setup', report)
  await app.openAs('admin')
  await expect(app.getText('0 of 5 done')).toBeVisible()
  await captureScreen('overview/checklist')

  await fulfillReport(app, 'setup', { ...report, hasLocation: true, hasPrice: true, locationId: 'first' })
  await page.reload()
  await expect(app.getText('2 of 5 done')).toBeVisible()
  await captureScreen('overview/checklist-started')
})

test('overview loading, error and offline', async ({ app, page, captureScreen }) => {
  await app.stallRequests('/reports/*')
  await app.openAs('admin')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureScreen('overview/loading')

  await app.disconnectApi()
  await page.reload()
  await expect(app.getText('Couldn’t load sales')).toBeVisible()
  await captureScreen('overview/error')

  await app.restoreApi()
  await page.reload()
  await page.waitForFunction(() => localStorage.getItem('fillgate.queries')?.includes('byPaymentType'))
  await app.disconnectApi()
  await page.reload()
  await expect(app.getText(/^Offline/)).toBeVisible()
  await captureScreen('overview/offline')
})
