import { screen } from '@testing-library/react-native'

import logins from '../../../../dev/logins.json'
import { fakeApi, fillField, pressButton, renderApp } from '../../support/renderApp'

const submitCredentials = async () => {
  await renderApp()
  await fillField('Email', logins.emails.filler)
  await fillField('Password', logins.password)
  await pressButton('Sign in')
}

it('opens the home screen of the user’s role', async () => {
  await submitCredentials()

  expect(await screen.findByRole('tab', { name: 'Queue', selected: true })).toBeVisible()
})

it('tells a disabled user to contact their admin', async () => {
  fakeApi.getUser('filler').status = 'disabled'

  await submitCredentials()

  expect(await screen.findByText('Account disabled, contact your admin.')).toBeVisible()
})

it('names the waiting time after too many wrong passwords', async () => {
  fakeApi.stubError('POST', '/auth/login', 429, 'rate_limited')

  await submitCredentials()

  expect(await screen.findByText(/Wait 15 minutes/)).toBeVisible()
})

it('keeps the password when the server is unreachable', async () => {
  fakeApi.isReachable = false

  await submitCredentials()

  expect(await screen.findByText('No connection – try again')).toBeVisible()
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(logins.password)
})

it('hides the password until the user reveals it', async () => {
  await renderApp()
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true)

  await pressButton('Show password')

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

it('accepts an earlier code when a new one is refused', async () => {
  fakeApi.stubError('POST', '/auth/code/request', 429, 'rate_limited')
  await renderApp()
  await fillField('Email', logins.emails.filler)
  await pressButton('Email me a code')

  await pressButton('Enter code')

  expect(await screen.findByText('Check your email')).toBeVisible()
})
