import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import { SIGN_IN_CODE } from '../../../../dev/fake/recordDefaults'
import logins from '../../../../dev/logins.json'
import { fakeApi, fillField, pressButton, renderApp } from '../../support/renderApp'

it('can still be declined after the server has asked for a second code', async () => {
  fakeApi.stubError('PUT', '/me/password', 422, 'current_password_invalid')
  await renderApp()
  await fillField('Email', logins.emails.filler)
  await pressButton('Email me a code')
  await fillField('6-digit code', SIGN_IN_CODE)
  await fillField('New password', randomUUID())
  await pressButton('Save password')

  await pressButton('Cancel')
  await pressButton('Not now')

  expect(await screen.findByRole('tab', { name: 'Queue', selected: true })).toBeVisible()
})
