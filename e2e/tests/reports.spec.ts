import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import type { Station } from '../support/Station'

const DAY_MS = 24 * 60 * 60 * 1000

const getGroup = (app: AppDriver, name: string) => app.page.getByRole('group', { name })

const openOverview = async (app: AppDriver, station: Station) => {
  await app.openAs('admin')
  await app.pressButton(/^Change location/)
  await app.page.getByRole('radio', { name: station.location.name }).click()
}

const voidFill = (station: Station, fillId: string) =>
  api.voidFill({ client: station.admin.client, path: { fill_id: fillId }, body: { reason: 'Wrong vehicle' } })

test('the overview totals a location’s fills and breaks them down', async ({ app, station }) => {
  await Promise.all([station.createFill({ quantityKg: '10.5' }), station.createFill({ quantityKg: '4' })])

  await openOverview(app, station)

  await expect(
    getGroup(app, 'Sales chart').getByRole('button', { name: '₦7,250.00 · 14.5 kg · 2 fills' }),
  ).toBeVisible()
  await expect(getGroup(app, 'By payment')).toContainText('Cash₦7,250.00')
  await expect(getGroup(app, 'By arm')).toContainText('Dispenser 1 · Arm A₦7,250.00')
  await expect(getGroup(app, 'By Filler')).toContainText('Femi Ade₦7,250.00')
})

test('a void removes its fill from the open overview', async ({ app, station }) => {
  const fill = await station.createFill()
  await openOverview(app, station)
  await expect(getGroup(app, 'By payment')).toContainText('Cash₦5,250.00')

  await voidFill(station, fill.id)

  await expect(app.getText('No sales in this period')).toBeVisible()
  await expect(app.getText('₦0.00')).toBeVisible()
})

test('the overview opens offline on the next day with the dates that it covers', async ({ app, page }) => {
  await app.openAs('admin')
  const heading = await app.getText(/^Sales · /).innerText()
  await page.waitForFunction(() => localStorage.getItem('fillgate.queries')?.includes('byPaymentType'))

  await app.disconnectApi()
  await page.clock.setSystemTime(Date.now() + DAY_MS)
  await page.reload()

  await expect(app.getText(/^Offline · as of yesterday/)).toBeVisible()
  await expect(app.getText(heading)).toBeVisible()
})

test('activity shows fills and admitted vehicles as they happen', async ({ app, station }) => {
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')
  await expect(app.getText('No activity yet')).toBeVisible()

  const vehicle = await station.createAdmittedVehicle()
  const fill = await station.createFill()

  await expect(getGroup(app, 'Sales today')).toHaveText(/₦5,250\.00Gas sold10\.5 kgFills1Vehicles inside1$/)
  await expect(app.getText(`Femi Ade filled ${fill.regNumber}`)).toBeVisible()
  await expect(app.getText(`Efe Okoro let ${vehicle.regNumber} in`)).toBeVisible()
})

test('activity drops a void fill from its totals and gives the reason', async ({ app, station }) => {
  const fill = await station.createFill()
  await voidFill(station, fill.id)

  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')

  await expect(getGroup(app, 'Sales today')).toContainText('₦0.00Gas sold0 kgFills0')
  await expect(app.getButton(new RegExp(`voided a receipt for ${fill.regNumber}`))).toContainText('“Wrong vehicle”')
})

test('an activity row opens its receipt', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')

  await app.pressButton(/^Femi Ade filled/)

  await expect(app.getText('Filled by')).toBeVisible()
  await expect(app.getText(fill.receiptNo)).toBeVisible()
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
