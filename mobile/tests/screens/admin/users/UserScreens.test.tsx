import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Role } from '@/services/generated'

import { fakeApi, fillField, openDrawerDestination, pressButton, renderApp } from '../../../support/renderApp'

const openUserList = async () => {
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Users')
}

const openUserDetail = async (role: Role) => {
  await openUserList()
  fireEvent.press(await screen.findByText(fakeApi.getUser(role).name))
  await screen.findByText('Last sign-in')
}

it('filters the list by status', async () => {
  await openUserList()

  await pressButton('Status')
  fireEvent.press(await screen.findByRole('radio', { name: 'Invited' }))

  await waitFor(() => expect(fakeApi.getRequests('GET', '/users').at(-1)?.query).toEqual({ status: 'invited' }))
})

it('offers an Admin no way to disable themselves', async () => {
  await openUserDetail('admin')

  expect(screen.queryByRole('button', { name: 'Disable' })).toBeNull()
})

it('offers an Admin no other role for themselves', async () => {
  await openUserDetail('admin')

  await pressButton('Edit')

  expect(await screen.findAllByRole('radio')).toHaveLength(1)
})

it('offers no deletion for a user who has signed in', async () => {
  await openUserDetail('filler')

  expect(screen.queryByRole('button', { name: 'Delete user' })).toBeNull()
})

it('shows the outcome of a waiting invitation without a tap', async () => {
  const user = fakeApi.getUser('filler')
  user.lastSignInAt = null
  user.invitation = { state: 'waiting', willRetry: false, createdAt: user.createdAt, sentAt: null }
  await openUserDetail('filler')
  expect(screen.getByText('Invitation waiting')).toBeVisible()

  user.invitation.state = 'failed'

  expect(await screen.findByText('Invitation failed')).toBeVisible()
})

it('adds an Admin without a location', async () => {
  await openUserList()
  await pressButton('Add')
  await fillField('Name', 'Ada Obi')
  await fillField('Login email', 'ada@example.com')
  fireEvent.press(screen.getByRole('radio', { name: /^Admin/ }))

  await pressButton('Save and send invitation')

  expect(await screen.findByText('ada@example.com')).toBeVisible()
})

it('asks before it discards an edited form', async () => {
  await openUserList()
  await pressButton('Add')
  await fillField('Name', 'Ada Obi')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
