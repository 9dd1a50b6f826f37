import * as api from '@/services/generated'

import { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import { correctQuantity, voidFill } from '../support/receiptSteps'
import type { Station } from '../support/Station'

const startCount = async (app: AppDriver, station: Station, cashCounted: string): Promise<void> => {
  await app.open(await station.getStaff('incharge'))
  await app.openTab('Cash')
  await app.getRow('Femi Ade').click()
  await app.getField('Cash counted').fill(cashCounted)
}

test('correcting a mistyped cash fill brings a short handover to zero', async ({ app, station }) => {
  const fill = await station.createFill({ quantityKg: '105' }, { type: 'truck', cylinderKg: '120' })
  await startCount(app, station, '5,250')
  await app.getField('Note').fill('One receipt looks too large')
  await app.pressButton('Record handover')
  await expect(app.getText('Handed over by Femi Ade')).toBeVisible()
  await expect(app.getText('₦47,250.00 short')).toBeVisible()

  await app.getRow(fill.receiptNo).click()
  await correctQuantity(app, '10,5')
  await app.pressButton('Close')

  await expect(app.getText('Balanced after corrections')).toBeVisible()
  await expect(app.getText('₦47,250.00 short')).toBeVisible()
})

test('a difference is refused without a note', async ({ app, station }) => {
  await station.createFill()
  await startCount(app, station, '5000')
  await app.getField('Transfer or card slips').fill('300')

  await app.pressButton('Record handover')

  await expect(app.getText('Explain why the count is ₦50.00 over.')).toBeVisible()
})

test('a handover with a dropped response is recorded once', async ({ app, station }) => {
  await station.createFill()
  await startCount(app, station, '5250')
  await app.dropNextResponse('/cash-handovers')

  await app.pressButton('Record handover')
  await expect(app.getButton('Try again')).toBeVisible()
  await expect(app.getField('Cash counted')).not.toBeEditable()
  await app.pressButton('Try again')

  await expect(app.getText('Handed over by Femi Ade')).toBeVisible()
  const query = { locationId: station.location.id }
  expect((await api.listCashHandovers({ client: station.admin.client, query })).data.items).toHaveLength(1)
})

test('a fill made during the count is left for the next handover', async ({ app, station }) => {
  await station.createFill()
  await startCount(app, station, '5250')
  await station.createFill({ quantityKg: '4' })

  await app.pressButton('Record handover')
  await expect(app.getText('Handed over by Femi Ade')).toBeVisible()

  await app.open(await station.getStaff('filler'))
  await app.openTab('My cash')
  await expect(app.getText('4 kg · 1 fill')).toBeVisible()
  await expect(app.getRow(/₦5,250\.00 .* Balanced/)).toBeVisible()
})

test('a correction during the count shows the new expected amount and keeps the count', async ({ app, station }) => {
  const fill = await station.createFill()
  await startCount(app, station, '2000')
  await app.getField('Note').fill('Counted twice')
  await voidFill(station, fill.id, { quantityKg: '4', paymentType: 'cash' })

  await app.pressButton('Record handover')
  await expect(app.getText(/This was ₦5,250.00 when you began/)).toBeVisible()
  await expect(app.getField('Cash counted')).toHaveValue('2000')
  await app.pressButton('Record handover')

  await expect(app.getText('Handed over by Femi Ade')).toBeVisible()
  await expect(app.getText('Balanced')).toBeVisible()
})

test('a count of cash that someone else has just recorded is not recorded again', async ({ app, station, browser }) => {
  await station.createFill()
  const otherApp = new AppDriver(await browser.newPage(), app.apiUrl)
  await startCount(app, station, '5250')
  await startCount(otherApp, station, '5250')
  await otherApp.pressButton('Record handover')
  await expect(otherApp.getText('Handed over by Femi Ade')).toBeVisible()
  await otherApp.page.close()

  await app.pressButton('Record handover')

  await expect(app.getText('Nothing to count')).toBeVisible()
})
