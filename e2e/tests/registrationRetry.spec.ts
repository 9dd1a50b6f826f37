import * as api from '@/services/generated'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'
import { failSecondUpload, fillVehicleForm, listStationVehicles, takePhotos } from '../support/registrationSteps'
import { generateSuffix, generateTagPayload, type Station } from '../support/Station'

const startDraft = async (app: AppDriver, station: Station, photoCount: number) => {
  const draft = { tagCode: generateTagPayload(), regNumber: `FST-${generateSuffix()}` }
  await app.open(await station.getStaff('registrar'))
  await app.scanCode(draft.tagCode)
  await fillVehicleForm(app, draft.regNumber)
  await takePhotos(app, photoCount)
  return draft
}

const submitUntilFailure = async (app: AppDriver) => {
  await app.pressButton('Submit for approval')
  await expect(app.getText('No connection – try again')).toBeVisible()
}

const finishSubmission = async (app: AppDriver) => {
  await app.pressButton(/^(Submit for approval|Finish sending)$/)
  await expect(app.getButton('Register another')).toBeVisible()
}

test('after a lost create response, scanning the tag resumes the draft and completes the same vehicle', async ({
  app,
  station,
}) => {
  const { tagCode, regNumber } = await startDraft(app, station, 1)
  await app.dropNextResponse('/vehicles')
  await submitUntilFailure(app)

  await app.page.reload()
  const availabilityResponse = app.page.waitForResponse(/reg-number-availability/)
  await app.scanCode(tagCode)
  expect(await (await availabilityResponse).json()).toEqual({ available: true })
  await finishSubmission(app)

  expect(await listStationVehicles(station)).toMatchObject([{ regNumber, photoCount: 1 }])
})

test('a retry saves the registrar’s new edit and keeps an Admin’s', async ({ app, station }) => {
  await startDraft(app, station, 0)
  await app.dropNextResponse('/vehicles')
  await submitUntilFailure(app)
  for (const { id, version } of await listStationVehicles(station)) {
    const body = { version, ownerName: 'Lagoon Transit Ltd' }
    await api.updateVehicle({ client: station.admin.client, path: { vehicle_id: id }, body })
  }

  await app.getField('Make and model').fill('Toyota Camry')
  await finishSubmission(app)

  expect(await listStationVehicles(station)).toMatchObject([
    { makeModel: 'Toyota Camry', ownerName: 'Lagoon Transit Ltd' },
  ])
})

for (const isStored of [false, true]) {
  test(`a retry repeats no photo after the second upload’s ${isStored ? 'response' : 'request'} is lost`, async ({
    app,
    station,
  }) => {
    await startDraft(app, station, 3)
    await failSecondUpload(app, { isStored })
    await submitUntilFailure(app)
    await expect(app.getText('Details sent · 2 photos still to send')).toBeVisible()

    await finishSubmission(app)

    expect(await listStationVehicles(station)).toMatchObject([{ photoCount: 3, version: 4 }])
  })
}

test('a photo that is removed after its upload response was lost is deleted on the server', async ({
  app,
  station,
}) => {
  await startDraft(app, station, 2)
  await failSecondUpload(app, { isStored: true })
  await submitUntilFailure(app)
  const [vehicle] = await listStationVehicles(station)

  await app.pressButton('Remove photo 2')
  await app.confirmDialog('Remove')
  await finishSubmission(app)

  expect(await listStationVehicles(station)).toMatchObject([{ photoUrls: [vehicle?.photoUrl] }])
})

test('a rejection between two uploads is shown after the last one', async ({ app, station }) => {
  const { client } = await station.getStaff('incharge')
  await startDraft(app, station, 2)
  await failSecondUpload(app)
  await submitUntilFailure(app)
  for (const { id, version } of await listStationVehicles(station)) {
    await api.rejectVehicle({ client, path: { vehicle_id: id }, body: { version, reason: 'The plate is missing.' } })
  }

  await finishSubmission(app)

  await expect(app.getText('The plate is missing.')).toBeVisible()
  expect(await listStationVehicles(station)).toMatchObject([{ status: 'rejected', photoCount: 2 }])
})

test('a draft whose tag was taken gets a new tag and keeps the rest', async ({ app, station }) => {
  const { tagCode, regNumber } = await startDraft(app, station, 2)
  const otherVehicle = await station.createPendingVehicle({ tagCode })

  await app.pressButton('Submit for approval')
  await app.scanCode(tagCode)
  await expect(app.getText('That is the same tag. Scan another one.')).toBeVisible()
  await app.scanCode(generateTagPayload())
  await finishSubmission(app)

  expect(await listStationVehicles(station)).toMatchObject([{ regNumber, photoCount: 2 }, { id: otherVehicle.id }])
})
