import { screen } from '@testing-library/react-native'

import { fakeApi, openDrawerDestination, renderApp } from './support/renderApp'

it('restores an Admin’s session and lists the users', async () => {
  await renderApp({ role: 'admin' })

  await openDrawerDestination('Users')

  expect(await screen.findByText(fakeApi.getUser('filler').name)).toBeVisible()
})
