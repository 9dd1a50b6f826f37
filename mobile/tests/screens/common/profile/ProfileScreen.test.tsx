import { randomUUID } from 'node:crypto'

import { fireEvent, screen, within } from '@testing-library/react-native'

import { SIGN_IN_CODE } from '../../../../../dev/fake/recordDefaults'
import { fakeApi, fillField, pressButton, renderApp } from '../../../support/renderApp'

const openProfile = async () => {
  const app = await renderApp({ role: 'filler' })
  await pressButton('Profile')
  return app
}

it('shows the user’s name, role and location', async () => {
  await openProfile()

  expect(await screen.findByText(fakeApi.getUser('filler').name)).toBeVisible()
  expect(screen.getByText('Filler Boy')).toBeVisible()
  expect(screen.getByText('Ikeja Station')).toBeVisible()
})

it('switches to a location that is marked as closed', async () => {
  fakeApi.getUser('filler').locations.push(fakeApi.addLocation({ code: 'LEK', name: 'Lekki', active: false }))
  await openProfile()
  await pressButton(/Change location/)

  fireEvent.press(await screen.findByRole('radio', { name: /Closed/ }))

  expect(await screen.findByText('Now at Lekki')).toBeVisible()
})

it('signs out although the server is unreachable', async () => {
  const { device } = await openProfile()
  fakeApi.isReachable = false

  await pressButton('Sign out')
  fireEvent.press(within(await screen.findByLabelText(/^Sign out, /)).getByRole('button', { name: 'Sign out' }))

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible()
  expect(await device.tokenStorage.getToken()).toBeNull()
})

it('verifies a code before it saves the first password of an older session', async () => {
  const newPassword = randomUUID()
  fakeApi.getUser('filler').hasPassword = false
  fakeApi.stubError('PUT', '/me/password', 422, 'current_password_invalid')
  await openProfile()
  await pressButton(/Set a password/)
  await fillField('New password', newPassword)
  await pressButton('Save password')
  await screen.findByText('Check your email')

  fakeApi.stubRoute('PUT', '/me/password', { status: 204 })
  await fillField('6-digit code', SIGN_IN_CODE)

  expect(await screen.findByText('What you can do')).toBeVisible()
  expect(fakeApi.getRequests('PUT', '/me/password').map(({ body }) => body)).toEqual([{ newPassword }, { newPassword }])
})
