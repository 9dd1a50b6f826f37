import { screen, waitFor } from '@testing-library/react-native'

import { SIGN_IN_CODE } from '../../../../dev/fake/recordDefaults'
import logins from '../../../../dev/logins.json'
import { fakeApi, fillField, pressButton, renderApp } from '../../support/renderApp'

const getSystemTime = Date.now

const advanceClock = (seconds: number) => {
  Date.now = () => getSystemTime() + seconds * 1000
}

afterEach(() => {
  Date.now = getSystemTime
})

const openCodeEntry = async () => {
  await renderApp()
  await fillField('Email', logins.emails.filler)
  await pressButton('Email me a code')
  await screen.findByText('Check your email')
}

const enterWrongCode = async () => {
  await fillField('6-digit code', '000000')
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''))
}

it('submits a pasted code and then offers a password', async () => {
  await openCodeEntry()

  await fillField('6-digit code', `Your code is ${SIGN_IN_CODE}.`)

  expect(await screen.findByLabelText('New password')).toBeVisible()
})

it('asks for all digits of an incomplete code', async () => {
  await openCodeEntry()
  await fillField('6-digit code', '123')

  await pressButton('Continue')

  expect(await screen.findByText('Enter all 6 digits.')).toBeVisible()
})

it('reports a refused code as expired after 10 minutes', async () => {
  await openCodeEntry()
  advanceClock(600)

  await enterWrongCode()

  expect(screen.getByText(/has expired/)).toBeVisible()
})

it('asks for a new code after five wrong ones', async () => {
  await openCodeEntry()

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterWrongCode()
  }

  expect(screen.getByText(/Too many wrong tries/)).toBeVisible()
})

it('explains the daily limit of wrong codes', async () => {
  fakeApi.stubError('POST', '/auth/code/verify', 429, 'rate_limited')
  await openCodeEntry()

  await fillField('6-digit code', SIGN_IN_CODE)

  expect(await screen.findByText(/Too many wrong codes today/)).toBeVisible()
})

it('sends a new code only after the countdown', async () => {
  await openCodeEntry()
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull()

  advanceClock(30)
  await pressButton('Send a new code')

  expect(await screen.findByText(/You can ask for a new code in/)).toBeVisible()
  expect(fakeApi.getRequests('POST', '/auth/code/request')).toHaveLength(2)
})

it('retries the same digits after a connection failure', async () => {
  await openCodeEntry()
  fakeApi.isReachable = false
  await fillField('6-digit code', SIGN_IN_CODE)
  await screen.findByText('No connection – try again')

  fakeApi.isReachable = true
  await pressButton('Continue')

  expect(await screen.findByLabelText('New password')).toBeVisible()
})

it('names the lost connection when it has consumed a correct code', async () => {
  await openCodeEntry()
  fakeApi.dropNextResponse('POST', '/auth/code/verify')
  await fillField('6-digit code', SIGN_IN_CODE)
  await screen.findByText('No connection – try again')

  await pressButton('Continue')

  expect(await screen.findByText(/used up when the connection dropped/)).toBeVisible()
})
