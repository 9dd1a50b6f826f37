import logins from '../../dev/logins.json'
import type { AppDriver } from '../support/AppDriver'
import { confirmVehicle, submitQuantity } from '../support/fillSteps'
import { expect, test } from '../support/fixtures'
import { fillVehicleForm, takePhotos } from '../support/registrationSteps'
import { signInWithPassword, signOut } from '../support/signInSteps'
import { generateSuffix } from '../support/Station'
import { openVehicleRow } from '../support/vehicleSteps'

/** Selects the entry of the preview's scan menu whose label contains `text`. */
const simulateScan = async (app: AppDriver, text: string): Promise<void> => {
  const menu = app.page.getByRole('combobox', { name: 'Simulate a scan' })
  await menu.selectOption(await menu.getByRole('option', { name: text }).getAttribute('value'))
}

test('the README’s steps turn a blank tag into a receipt', async ({ app }) => {
  const regNumber = `ABC-${generateSuffix()}`
  await app.open()

  await test.step('register the vehicle', async () => {
    await signInWithPassword(app, logins.emails.registrar, logins.password)
    await simulateScan(app, 'New blank tag')
    await fillVehicleForm(app, regNumber)
    await takePhotos(app, 1)
    await app.pressButton('Submit for approval')
    await app.pressButton('Register another')
    await signOut(app)
  })

  await test.step('approve it', async () => {
    await signInWithPassword(app, logins.emails.incharge, logins.password)
    await app.selectOption('Ikeja Station')
    await openVehicleRow(app, regNumber)
    await app.pressButton('Approve')
    await expect(app.getText(`${regNumber} approved`)).toBeVisible()
    await app.pressButton('Back')
    await signOut(app)
  })

  await test.step('admit it', async () => {
    await signInWithPassword(app, logins.emails.entry, logins.password)
    await simulateScan(app, 'Latest tag')
    await app.pressButton('Allow')
    await expect(app.getText(`${regNumber} allowed in`)).toBeVisible()
    await signOut(app)
  })

  await test.step('fill it', async () => {
    await signInWithPassword(app, logins.emails.filler, logins.password)
    await confirmVehicle(app, regNumber)
    await simulateScan(app, 'Ikeja Station, Dispenser 1, Arm A')
    await submitQuantity(app, '10.5')
  })

  await expect(app.getText(/^IKJ-\d{8}-\d{4}$/)).toBeVisible()
  await expect(app.getText(regNumber)).toBeVisible()
  await expect(app.getText('₦5,250.00')).toBeVisible()
})
