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
  await expect(app.getText(/ let in /).first()).toBeVisible()
  await captureScreen('audit/log')

  await app.pressButton('Kind')
  await captureScreen('audit/kind-filter')
  await page.route(`${app.apiUrl}/audit-log*`, (route) =>
    route.fulfill({ json: { items: [USER_UPDATE], nextCursor: null } }),
  )
  await app.selectOption('User changes')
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
