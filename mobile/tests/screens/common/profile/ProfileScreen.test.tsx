import { fireEvent, screen, within } from '@testing-library/react-native'

import { fakeApi, pressButton, renderApp } from '../../../support/renderApp'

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
