import * as api from '@/services/generated'
import { preventHyphenBreaks } from '@/utils/lineBreaks'

import { expect, test } from '../support/fixtures'

test('activity shows fills and admitted vehicles as they happen', async ({ app, station }) => {
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')
  await expect(app.getText('No activity yet')).toBeVisible()

  const vehicle = await station.createAdmittedVehicle()
  const fill = await station.createFill()

  await expect(app.page.getByRole('group', { name: 'Sales today' })).toHaveText(
    /₦5,250\.00Gas sold10\.5 kgFills1Vehicles inside1$/,
  )
  await expect(app.getText(`Femi Ade filled ${preventHyphenBreaks(fill.regNumber)}`)).toBeVisible()
  await expect(app.getText(`Efe Okoro let in ${preventHyphenBreaks(vehicle.regNumber)}`)).toBeVisible()
})

test('activity drops a void fill from its totals and gives the reason', async ({ app, station }) => {
  const fill = await station.createFill()
  await api.voidFill({ client: station.admin.client, path: { fill_id: fill.id }, body: { reason: 'Wrong vehicle' } })

  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')

  await expect(app.page.getByRole('group', { name: 'Sales today' })).toContainText('₦0.00Gas sold0 kgFills0')
  await expect(app.getButton(new RegExp(`voided a receipt for ${preventHyphenBreaks(fill.regNumber)}`))).toContainText(
    '“Wrong vehicle”',
  )
})

test('an activity row opens its receipt', async ({ app, station }) => {
  const fill = await station.createFill()
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Activity')

  await app.pressButton(/^Femi Ade filled/)

  await expect(app.getText('Filled by')).toBeVisible()
  await expect(app.getText(fill.receiptNo)).toBeVisible()
})
