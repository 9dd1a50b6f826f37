import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { fakeApi, openDrawerDestination, pressButton, renderApp } from '../../support/renderApp'

it('requests only short handovers while the Short filter is on', async () => {
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Cash handovers')

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Short' }))

  await waitFor(() =>
    expect(fakeApi.getRequests('GET', '/cash-handovers').at(-1)?.query).toEqual({ shortOnly: 'true' }),
  )
})

it('lets an Admin start a count', async () => {
  await renderApp({ role: 'admin' })
  await openDrawerDestination('Cash handovers')

  await pressButton('Count cash')
  await pressButton(/2 fills · Ikeja Station/)

  expect(await screen.findByText('Expected from Femi Ade')).toBeOnTheScreen()
})
