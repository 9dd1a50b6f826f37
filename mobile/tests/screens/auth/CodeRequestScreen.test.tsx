import { screen } from '@testing-library/react-native'

import logins from '../../../../dev/logins.json'
import { fakeApi, fillField, pressButton, renderApp } from '../../support/renderApp'

it('requests no code for a user who already has one', async () => {
  await renderApp()
  await pressButton('Email me a code')
  await screen.findByText('No password needed')
  await fillField('Email', logins.emails.filler)

  await pressButton('I already have a code')

  expect(await screen.findByText('Check your email')).toBeVisible()
  expect(fakeApi.getRequests('POST', '/auth/code/request')).toEqual([])
})
