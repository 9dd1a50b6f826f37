import { screen } from '@testing-library/react-native'

import { fakeApi, fillField, openDrawerDestination, pressButton, renderApp } from '../../../support/renderApp'

beforeEach(async () => {
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Tags')
  await pressButton('New batch')
})

it.each(['', '0', '501', '1.5'])('refuses the tag count "%s"', async (text) => {
  await fillField('Number of tags', text)
  await pressButton('Generate tags')

  expect(await screen.findByText('Enter a whole number from 1 to 500.')).toBeVisible()
  expect(fakeApi.getRequests('POST', '/tag-batches')).toEqual([])
})

it('says that the batch may exist after a lost response', async () => {
  fakeApi.dropNextResponse('POST', '/tag-batches')

  await pressButton('Generate tags')

  expect(await screen.findByText(/The batch may have been made/)).toBeVisible()
})
