import * as api from '@/services/generated'

import { fakeTest as test } from '../support/fakeFixtures'
import { confirmVehicle, submitQuantity } from '../support/fillSteps'
import { expect } from '../support/fixtures'
import { fillVehicleForm, takePhotos } from '../support/registrationSteps'
import { getSampleCode } from '../support/sampleCodes'
import { generateTagPayload } from '../support/Station'
import { openVehicleRow } from '../support/vehicleSteps'

test('a blank tag becomes a receipt on the fake', async ({ app }) => {
  const tagPayload = generateTagPayload()
  const regNumber = 'FST-118-AA'

  await app.openAs('registrar')
  await app.scanCode(tagPayload)
  await fillVehicleForm(app, regNumber)
  await takePhotos(app, 1)
  await app.pressButton('Submit for approval')
  await expect(app.getText('Submitted for approval')).toBeVisible()

  await app.openAs('incharge')
  await openVehicleRow(app, regNumber)
  await app.pressButton('Approve')
  await expect(app.getText(`${regNumber} approved`)).toBeVisible()

  await app.openAs('entry')
  await app.scanCode(tagPayload)
  await app.pressButton('Allow')
  await expect(app.getText(`${regNumber} allowed in`)).toBeVisible()

  await app.openAs('filler')
  await confirmVehicle(app, regNumber)
  await app.scanCode(getSampleCode('Ikeja Station, Dispenser 1, Arm A'))
  await submitQuantity(app, '10.5')
  await expect(app.getText(/^IKJ-\d{8}-0001$/)).toBeVisible()
})

test('a write that the fake does not implement answers 501', async ({ station }) => {
  const request = api.createTagBatch({ client: station.admin.client, body: { tagCount: 1 } })

  await expect(request).rejects.toMatchObject({ response: { status: 501 } })
})

test('every Admin destination shows data on the fake', async ({ app }) => {
  const expectedTexts = {
    Users: 'Femi Ade',
    Locations: 'Lekki Station',
    'Customer accounts': 'Metro Fleet',
    Vehicles: 'KJA-101XA',
    Tags: /^1 tag/,
    Receipts: /^No receipts/,
    'Cash handovers': 'Femi Ade',
    'Audit log': /Ikeja Station/,
    Overview: '₦10,500.00',
  }
  await app.openAs('admin')

  for (const [destination, text] of Object.entries(expectedTexts)) {
    await app.openDrawerDestination(destination)
    await expect(app.getText(text).first()).toBeVisible()
  }
})
