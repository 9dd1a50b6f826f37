import { buildAuditEntry } from '../../mobile/tests/support/auditEntries'
import { expect, test } from '../support/screenshotFixtures'

const EMPTY_PAGE = { items: [], nextCursor: null }

const USER_UPDATE = buildAuditEntry(
  { action: 'user.updated', entity: 'user', subject: 'Oluwadamilare Chukwuemeka Abdulrahman Adebayo-Okonkwo Junior' },
  {
    changes: [
      { field: 'role', oldValue: 'entry', newValue: 'registrar' },
      { field: 'locations', oldValue: ['Ikeja Station'], newValue: ['Ikeja Station', 'Lekki Station'] },
    ],
  },
)

test('audit log', async ({ app, page, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Audit log')
  await expect(app.getText(/ let .* in$/).first()).toBeVisible()
  await captureScreen('audit/log')

  await app.pressButton('Kind')
  await captureScreen('audit/kind-filter')
  await page.route(`${app.apiUrl}/audit-log*`, (route) =>
    route.fulfill({ json: { items: [USER_UPDATE], nextCursor: null } }),
  )
  await page.getByRole('radio', { name: 'User changes' }).click()
  await expect(app.getText(/^Role: /)).toBeVisible()
  await captureScreen('audit/changes')

  await app.pressButton('User')
  await expect(page.getByRole('radio', { name: 'Entry Boy' }).first()).toBeVisible()
  await captureScreen('audit/user-filter')
})

test('audit log without entries', async ({ app, page, captureScreen }) => {
  await page.route(`${app.apiUrl}/audit-log*`, (route) => route.fulfill({ json: EMPTY_PAGE }))
  await app.openAs('admin')
  await app.openDrawerDestination('Audit log')
  await expect(app.getText('Nothing recorded yet')).toBeVisible()
  await captureScreen('audit/empty')

  await app.pressButton('Dates')
  await app.pressButton('Apply')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await captureScreen('audit/no-match')
})

test('audit log loading and error', async ({ app, captureScreen }) => {
  await app.stallRequests('/audit-log*')
  await app.openAs('admin')
  await app.openDrawerDestination('Audit log')
  await captureScreen('audit/loading')

  await app.disconnectApi()
  await app.pressButton('Dates')
  await app.pressButton('Apply')
  await expect(app.getText('Couldn’t load the audit log')).toBeVisible()
  await captureScreen('audit/error')
})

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
  await page.route(`${app.apiUrl}/activity*`, (route) => route.fulfill({ json: EMPTY_PAGE }))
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
