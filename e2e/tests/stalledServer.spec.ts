import { expect as baseExpect, test } from '../support/fixtures'

// A stalled request fails after 10 seconds, and recovery can take one more timeout and a probe.
const expect = baseExpect.configure({ timeout: 40_000 })

test('a start on a stalled server shows the cached queue, and recovers without a tap', async ({ app, station }) => {
  const cachedVehicle = await station.createAdmittedVehicle()
  await app.open(await station.getStaff('filler'))
  await app.page.waitForFunction(
    (text) => localStorage.getItem('fillgate.queries')?.includes(text),
    cachedVehicle.regNumber,
  )

  await app.stallRequests('/**')
  await app.page.reload()
  const newVehicle = await station.createAdmittedVehicle()
  await expect(app.getText(/^Offline · as of/)).toBeVisible()
  await expect(app.getText(cachedVehicle.regNumber)).toBeVisible()

  await app.restoreApi()
  await expect(app.getText(newVehicle.regNumber)).toBeVisible()
  await expect(app.getText(/^Offline/)).toBeHidden()
})

test('Allow on a stalled server times out and keeps the card', async ({ app, station }) => {
  const vehicle = await station.createApprovedVehicle()
  await app.open(await station.getStaff('entry'))
  await app.scanCode(vehicle.tagShortCode)
  await app.stallRequests('/gate-entries')

  await app.pressButton('Allow')

  await expect(app.getText(/^No connection – try again/)).toBeVisible()
  await expect(app.getText(vehicle.regNumber)).toBeVisible()
})
