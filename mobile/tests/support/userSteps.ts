import { fireEvent, screen } from '@testing-library/react-native'

import type { Role } from '@/services/generated'

import { fakeApi, openDrawerDestination, renderApp } from './renderApp'

export const openUserList = async () => {
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Users')
}

export const openUserDetail = async (role: Role) => {
  await openUserList()
  fireEvent.press(await screen.findByText(fakeApi.getUser(role).name))
  await screen.findByText('Last sign-in')
}
