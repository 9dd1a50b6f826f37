import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'

import { expect, test } from '../support/fixtures'
import { EMPTY_BACKEND, getApiUrl, getBackendEnvironment, PROJECT_DIRECTORY } from '../support/servers'
import { enterEmailedCode, signInWithPassword, signOut } from '../support/signInSteps'
import { generateEmail } from '../support/userSteps'

test.use({ apiUrl: getApiUrl(EMPTY_BACKEND) })

const createAdmin = (email: string, password: string): void => {
  const command = ['fillgate', 'create-admin', '--name', 'Ada Obi', '--email', email, '--password-stdin']
  execFileSync('poetry', ['-C', 'server', 'run', ...command], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...getBackendEnvironment(EMPTY_BACKEND) },
    input: password,
  })
}

test('the first Admin sets up a station whose Filler sees only the Filler screens', async ({ app, page }) => {
  const fillerEmail = generateEmail()

  await test.step('create the Admin and sign in', async () => {
    const [email, password] = [generateEmail(), randomUUID()]
    createAdmin(email, password)
    await app.open()
    await signInWithPassword(app, email, password)
    await expect(app.getText('0 of 5 done')).toBeVisible()
  })

  await test.step('add a location with a price', async () => {
    await app.pressButton(/^Add a location/)
    await app.getField('Name').fill('Ikeja Station')
    await app.getField('Code').fill('IKJ')
    await app.getField('Price per kg').fill('500.00')
    await app.pressButton('Save location')
    await app.confirmDialog('Save location')
    await expect(app.getText('IKJ · Africa/Lagos')).toBeVisible()
    await app.pressButton('Back')
    await expect(app.getText('2 of 5 done')).toBeVisible()
  })

  await test.step('add a dispenser and an arm', async () => {
    await app.pressButton(/^Add a dispenser arm/)
    await app.pressButton('Add dispenser')
    await app.pressButton('Save')
    await expect(page.getByRole('dialog')).toBeHidden()
    await app.pressButton('Add arm to Dispenser 1')
    await app.pressButton('Save')
    await expect(app.getButton(/^Arm A/)).toBeVisible()
    await app.pressButton('Back')
    await expect(app.getText('3 of 5 done')).toBeVisible()
  })

  await test.step('invite a Filler', async () => {
    await app.pressButton(/^Invite your staff/)
    await app.getField('Name').fill('Femi Ade')
    await app.getField('Login email').fill(fillerEmail)
    await app.selectOption('Filler Boy')
    await page.getByRole('checkbox', { name: 'Ikeja Station' }).check()
    await app.pressButton('Save and send invitation')
    await expect(app.getText('Femi Ade added')).toBeVisible()
    await app.pressButton('Back')
    await expect(app.getText('4 of 5 done')).toBeVisible()
  })

  await test.step('generate tags, which completes the checklist', async () => {
    await app.pressButton(/^Print vehicle tags/)
    await app.pressButton('New batch')
    await app.pressButton('Generate tags')
    await expect(app.getButton('Print 100 tags')).toBeVisible()
    await app.pressButton('Back')
    await app.openDrawerDestination('Overview')
    await expect(app.getText('No sales in this period')).toBeVisible()
    await expect(app.getText('Set up your station')).toBeHidden()
    await signOut(app)
  })

  await test.step('sign in as the Filler by code', async () => {
    await app.getField('Email').fill(fillerEmail)
    await enterEmailedCode(app, fillerEmail, 'Email me a code')
    await app.pressButton('Not now')
  })

  await expect(page.getByRole('tab')).toHaveText([/Queue/, /Receipts/, /My cash/])
  await expect(app.getButton('Open menu')).toBeHidden()
  await expect(app.getText(/₦500\.00/)).toBeVisible()
})
