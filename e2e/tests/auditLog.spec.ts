import { preventHyphenBreaks } from '@/utils/lineBreaks'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'

const openAuditLogOfUser = async (app: AppDriver, email: string) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Audit log')
  await app.pressButton('User')
  await app.page.getByRole('searchbox').fill(email)
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveText([new RegExp(email)])
  await app.page.getByRole('radio', { name: email }).click()
}

test('the user filter leaves only that user’s entries', async ({ app, station }) => {
  const fill = await station.createFill()

  await openAuditLogOfUser(app, (await station.getStaff('filler')).user.email)

  await expect(app.getRow(preventHyphenBreaks(fill.regNumber))).toHaveText([/Femi Ade filled/])
  await expect(app.getText('₦5,250.00 · 10.5 kg')).toBeVisible()
})

test('the kind filter hides entries of other kinds', async ({ app, page, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await openAuditLogOfUser(app, (await station.getStaff('incharge')).user.email)

  await app.pressButton('Kind')
  await app.selectOption('Gate decisions')
  await expect(app.getText('Nothing matches')).toBeVisible()

  await app.pressButton('Gate decisions')
  await app.selectOption('Vehicles')
  await expect(app.getText(`Idris Bello approved ${preventHyphenBreaks(vehicle.regNumber)}`)).toBeVisible()
})

test('a gate decision opens its vehicle', async ({ app, station }) => {
  const vehicle = await station.createAdmittedVehicle()
  await openAuditLogOfUser(app, (await station.getStaff('entry')).user.email)

  await app.pressButton(new RegExp(`^Efe Okoro let in ${preventHyphenBreaks(vehicle.regNumber)}`))

  await expect(app.getText(vehicle.ownerName)).toBeVisible()
})

test.describe('on a phone in another time zone than the station', () => {
  test.use({ timezoneId: 'Asia/Kolkata' })

  test('the date filter covers whole days in the phone’s time zone', async ({ app, page }) => {
    await app.openAs('admin')
    await app.openDrawerDestination('Audit log')
    await app.pressButton('Dates')
    await app.pressButton(/^From:/)
    await app.answerPicker('2020-01-01')
    await app.pressButton(/^To:/)
    await app.answerPicker('2020-01-31')

    const [request] = await Promise.all([page.waitForRequest(/startAt=/), app.pressButton('Apply')])

    expect(Object.fromEntries(new URL(request.url()).searchParams)).toEqual({
      startAt: '2019-12-31T18:30:00.000Z',
      endAt: '2020-01-31T18:30:00.000Z',
    })
    await expect(app.getText('Nothing matches')).toBeVisible()
  })

  test('an entry also gives the station’s time', async ({ app, station }) => {
    const fill = await station.createFill()
    const stationTime = new Date(fill.at).toLocaleTimeString('en-GB', {
      timeZone: station.location.timeZone,
      timeStyle: 'short',
    })

    await openAuditLogOfUser(app, (await station.getStaff('filler')).user.email)

    await expect(app.getButton(new RegExp(`^Femi Ade filled ${preventHyphenBreaks(fill.regNumber)}`))).toContainText(
      `${stationTime} at ${station.location.name}`,
    )
  })
})
