import * as api from '@/services/generated'

import { expect, test } from '../support/fixtures'
import { fillVehicleForm, listStationVehicles, takePhotos } from '../support/registrationSteps'
import { generateSuffix, generateTagPayload } from '../support/Station'

test.beforeEach(async ({ app, station }) => {
  await app.open(await station.getStaff('registrar'))
})

test('a submitted vehicle is pending in the In-charge’s queue', async ({ app, station }) => {
  const regNumber = `FST-${generateSuffix()}`
  await app.scanCode(generateTagPayload())
  await fillVehicleForm(app, regNumber)

  await app.pressButton('Submit for approval')
  await app.pressButton('Register another')

  await expect(app.page.getByTestId('camera')).toBeVisible()
  await app.open(await station.getStaff('incharge'))
  await expect(app.getText(regNumber)).toBeVisible()
})

test('every field reaches the server normalised', async ({ app, station }) => {
  const suffix = generateSuffix()
  const account = await station.createAccount({ kind: 'advance' })
  await app.scanCode(generateTagPayload())
  await fillVehicleForm(app, ` fst ${suffix.toLowerCase()}`)
  await app.page.getByRole('radio', { name: 'Bus' }).click()
  await app.getField('Cylinder capacity').fill('120,5')
  await app.pressButton('Test due')
  await app.answerPicker('2035-03-14')
  await app.pressButton('Customer account (optional)')
  await app.page.getByRole('searchbox').fill(account.name)
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveText([new RegExp(account.name)])
  await app.page.getByRole('radio', { name: account.name }).click()

  await app.pressButton('Submit for approval')

  await expect(app.getText('Submitted for approval')).toBeVisible()
  expect(await listStationVehicles(station)).toMatchObject([
    {
      regNumber: `FST${suffix}`,
      type: 'bus',
      makeModel: 'Toyota Corolla',
      cylinderKg: '120.500',
      cylinderTestDueOn: '2035-03-14',
      ownerName: 'Metro Cabs Ltd',
      ownerPhone: '08000000117',
      accountId: account.id,
    },
  ])
})

test('a number that differs only in letter case is a duplicate, on blur and on submit', async ({ app, station }) => {
  const { regNumber } = await station.createPendingVehicle()
  await app.scanCode(generateTagPayload())

  await fillVehicleForm(app, regNumber.toLowerCase())
  await expect(app.getText('This number is already registered.')).toBeVisible()
  await app.pressButton('Submit for approval')

  await expect(app.getField('Registration number')).toBeFocused()
  await expect(app.getText('This number is already registered.')).toBeVisible()
  expect(await listStationVehicles(station)).toHaveLength(1)
})

test('an offline draft with photos survives a restart, and is rejected, edited and approved', async ({
  app,
  station,
}) => {
  const regNumber = `FST-${generateSuffix()}`
  const [registrar, incharge] = await Promise.all([station.getStaff('registrar'), station.getStaff('incharge')])
  const rowName = new RegExp(`^${regNumber}`)
  await app.disconnectApi()
  await app.scanCode(generateTagPayload())
  await fillVehicleForm(app, regNumber)
  await takePhotos(app, 2)
  await app.pressButton('Submit for approval')
  await expect(app.getText('No connection – try again')).toBeVisible()

  await app.page.reload()
  await app.openTab('My submissions')
  await app.pressButton(rowName)
  await expect(app.getText('Photos · 2 of 3')).toBeVisible()
  await app.restoreApi()
  await app.pressButton('Submit for approval')
  await expect(app.getText('Submitted for approval')).toBeVisible()

  await app.open(incharge)
  await app.pressButton(rowName)
  await app.pressButton('Reject')
  await app.getField('Reason').fill('The model is wrong.')
  await app.pressButton('Reject registration')
  await expect(app.getText('No registrations waiting.')).toBeVisible()

  await app.open(registrar)
  await app.openTab('My submissions')
  await expect(app.getText('The model is wrong.')).toBeVisible()
  await app.pressButton(`Edit and submit again: ${regNumber}`)
  await app.getField('Make and model').fill('Toyota Camry')
  await app.pressButton('Save and submit again')
  await expect(app.getText(`${regNumber} submitted for approval.`)).toBeVisible()

  await app.open(incharge)
  await app.pressButton(rowName)
  await app.pressButton('Approve')
  await expect(app.getText('No registrations waiting.')).toBeVisible()
  expect(await listStationVehicles(station)).toMatchObject([
    { status: 'approved', makeModel: 'Toyota Camry', photoCount: 2 },
  ])
})

test('the typed short code resumes the draft of the scanned tag', async ({ app, station }) => {
  const { data: batch } = await api.createTagBatch({ client: station.admin.client, body: { tagCount: 1 } })
  await app.scanCode(batch.tags[0]?.payload ?? '')
  await app.getField('Owner name').fill('Metro Cabs Ltd')
  await app.pressButton('Back')

  await app.pressButton('Type code')
  await app.getField('Tag code').fill(batch.tags[0]?.shortCode.toLowerCase() ?? '')
  await app.pressButton('Continue')

  await expect(app.getField('Owner name')).toHaveValue('Metro Cabs Ltd')
})

test('a draft is shown only to its user', async ({ app, station }) => {
  await app.scanCode(generateTagPayload())
  await app.getField('Registration number').fill('FST-118-AA')

  await app.open(await station.createStaff('registrar'))
  await app.openTab('My submissions')
  await expect(app.getText('No submissions yet')).toBeVisible()

  await app.open(await station.getStaff('registrar'))
  await app.openTab('My submissions')
  await expect(app.getText('FST-118-AA')).toBeVisible()
})
