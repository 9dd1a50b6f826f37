import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import { SIGN_IN_CODE } from '../../../../../dev/fake/recordDefaults'
import { fakeApi, fillField, pressButton, renderApp } from '../../../support/renderApp'

const newPassword = randomUUID()

/** Submits a first password in a session that is too old to set one without a code. */
const submitFirstPassword = async () => {
  fakeApi.getUser('filler').hasPassword = false
  fakeApi.stubError('PUT', '/me/password', 422, 'current_password_invalid')
  await renderApp({ role: 'filler' })
  await pressButton('Profile')
  await pressButton(/Set a password/)
  await fillField('New password', newPassword)
  await pressButton('Save password')
}

it('verifies a code and then submits the password again', async () => {
  await submitFirstPassword()
  await screen.findByText('Check your email')

  fakeApi.stubRoute('PUT', '/me/password', { status: 204 })
  await fillField('6-digit code', SIGN_IN_CODE)

  expect(await screen.findByText('What you can do')).toBeVisible()
  expect(fakeApi.getRequests('PUT', '/me/password').map(({ body }) => body)).toEqual([{ newPassword }, { newPassword }])
})

it('accepts an earlier code when a new one is refused', async () => {
  fakeApi.stubError('POST', '/auth/code/request', 429, 'rate_limited')
  await submitFirstPassword()

  await pressButton('Enter code')

  expect(await screen.findByText('Check your email')).toBeVisible()
})
