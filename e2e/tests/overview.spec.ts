import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import type { Station } from '../support/Station'

const DAY_MS = 24 * 60 * 60 * 1000

const openOverview = async (app: AppDriver, station: Station) => {
  await app.openAs('admin')
  await app.pressButton(/^Change location/)
  await app.selectOption(station.location.name)
}

test('the overview totals a location’s fills and breaks them down', async ({ app, station }) => {
  await Promise.all([station.createFill({ quantityKg: '10.5' }), station.createFill({ quantityKg: '4' })])

  await openOverview(app, station)

  await expect(
    app.page.getByRole('group', { name: 'Sales chart' }).getByRole('button', { name: '₦7,250.00 · 14.5 kg · 2 fills' }),
  ).toBeVisible()
  await expect(app.page.getByRole('group', { name: 'By payment' })).toContainText('Cash₦7,250.00')
  await expect(app.page.getByRole('group', { name: 'By arm' })).toContainText('Dispenser 1 · Arm A₦7,250.00')
  await expect(app.page.getByRole('group', { name: 'By Filler' })).toContainText('Femi Ade₦7,250.00')
})

test('a void removes its fill from the open overview', async ({ app, station }) => {
  const fill = await station.createFill()
  await openOverview(app, station)
  await expect(app.page.getByRole('group', { name: 'By payment' })).toContainText('Cash₦5,250.00')

  await api.voidFill({ client: station.admin.client, path: { fill_id: fill.id }, body: { reason: 'Wrong vehicle' } })

  await expect(app.getText('No sales in this period')).toBeVisible()
  await expect(app.getText('₦0.00')).toBeVisible()
})

test('the overview opens offline on the next day with the dates that it covers', async ({ app, page }) => {
  const noon = new Date().setUTCHours(12) - DAY_MS
  await page.clock.setSystemTime(noon)
  await app.openAs('admin')
  const heading = await app.getText(/^Sales · /).innerText()
  await page.waitForFunction(() => localStorage.getItem('fillgate.queries')?.includes('byPaymentType'))

  await app.disconnectApi()
  await page.clock.setSystemTime(noon + DAY_MS)
  await page.reload()

  await expect(app.getText(/^Offline · as of yesterday/)).toBeVisible()
  await expect(app.getText(heading)).toBeVisible()
})

for (const { row, title, path, parameter } of [
  { row: /tests? overdue$/, title: 'Vehicles', path: '/vehicles', parameter: 'cylinderTestStatus=overdue' },
  { row: /tests? due in 30 days$/, title: 'Vehicles', path: '/vehicles', parameter: 'cylinderTestStatus=due_soon' },
  { row: /accounts? running low/, title: 'Customer accounts', path: '/accounts', parameter: 'needsAttention=true' },
  { row: /short handovers?/, title: 'Cash handovers', path: '/cash-handovers', parameter: 'shortOnly=true' },
  { row: /receipts? voided/, title: 'Receipts', path: '/receipts', parameter: 'voided=true' },
]) {
  test(`an attention row opens ${title} with ${parameter}`, async ({ app, page }) => {
    await app.openAs('admin')
    // A destination that was visited stays mounted, and must still take the filter.
    await app.openDrawerDestination(title)
    await app.openDrawerDestination('Overview')

    const [response] = await Promise.all([
      page.waitForResponse(new RegExp(`${path}\\?.*${parameter}`)),
      app.pressButton(row),
    ])

    expect(await response.json()).toHaveProperty('items.0')
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible()
  })
}
