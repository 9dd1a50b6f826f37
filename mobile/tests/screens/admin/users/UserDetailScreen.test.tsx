import { screen } from '@testing-library/react-native'

import { fakeApi, publishEvent } from '../../../support/renderApp'
import { openUserDetail } from '../../../support/userSteps'

it('offers an Admin no way to disable themselves', async () => {
  await openUserDetail('admin')

  expect(screen.queryByRole('button', { name: 'Disable' })).toBeNull()
})

it('offers no deletion for a user who has signed in', async () => {
  await openUserDetail('filler')

  expect(screen.queryByRole('button', { name: 'Delete user' })).toBeNull()
})

it.each([
  ['waiting', false],
  ['failed', true],
] as const)(
  'shows the delivery of an invitation with state=%s and willRetry=%s without a tap',
  async (state, willRetry) => {
    const user = fakeApi.getUser('filler')
    user.lastSignInAt = null
    user.invitation = { state, willRetry, createdAt: user.createdAt, sentAt: null }
    await openUserDetail('filler')
    await screen.findByText(`Invitation ${state}`)

    user.invitation = { ...user.invitation, state: 'sent', sentAt: user.createdAt }

    expect(await screen.findByText('Invitation sent')).toBeVisible()
  },
)

it('removes the actions once another Admin has deleted the user', async () => {
  await openUserDetail('filler')

  fakeApi.users = fakeApi.users.filter(({ role }) => role !== 'filler')
  publishEvent('user')

  expect(await screen.findByText(/^This user was deleted/)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
})
