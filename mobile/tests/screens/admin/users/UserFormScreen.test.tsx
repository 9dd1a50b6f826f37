import { fireEvent, screen } from '@testing-library/react-native'

import { fakeApi, fillField, pressButton } from '../../../support/renderApp'
import { openUserDetail, openUserList } from '../../../support/userSteps'

const fillNewAdminForm = async (email: string) => {
  await openUserList()
  await pressButton('Add')
  await fillField('Name', 'Ngozi Eze')
  await fillField('Login email', email)
  fireEvent.press(screen.getByRole('radio', { name: /^Admin/ }))
}

const submitWithoutResponse = async () => {
  fakeApi.dropNextResponse('POST', '/users')
  await pressButton('Save and send invitation')
  await screen.findByText('No connection – try again')
}

it('adds an Admin without a location', async () => {
  await fillNewAdminForm('ada@example.com')

  await pressButton('Save and send invitation')

  expect(await screen.findByText('ada@example.com')).toBeVisible()
})

it('opens the added user when the Admin retries after a lost response', async () => {
  await fillNewAdminForm('ada@example.com')
  await submitWithoutResponse()

  await pressButton('Save and send invitation')

  expect(await screen.findByText('ada@example.com')).toBeVisible()
})

it('reports another user’s email as a duplicate on a retry too', async () => {
  await fillNewAdminForm(fakeApi.getUser('filler').email)
  await submitWithoutResponse()

  await pressButton('Save and send invitation')

  expect(await screen.findByText('Another user already has this email.')).toBeVisible()
})

it('offers an Admin no other role for themselves', async () => {
  await openUserDetail('admin')

  await pressButton('Edit')

  expect(await screen.findAllByRole('radio')).toHaveLength(1)
})

it('asks before it discards an edited form', async () => {
  await openUserList()
  await pressButton('Add')
  await fillField('Name', 'Ada Obi')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
