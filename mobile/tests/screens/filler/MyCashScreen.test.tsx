import { screen } from '@testing-library/react-native'

import { fakeApi, openTab, pressButton, renderApp } from '../../support/renderApp'

it('opens a past handover', async () => {
  await renderApp({ role: 'filler' })
  await openTab(/My cash/)

  await pressButton(/To Idris Bello/)

  expect(await screen.findByText('Handed over by Femi Ade')).toBeOnTheScreen()
})

it('shows an error instead of zero when the uncounted cash cannot be loaded', async () => {
  fakeApi.stubError('GET', '/cash-handovers/pending', 429, 'rate_limited')
  await renderApp({ role: 'filler' })

  await openTab(/My cash/)

  expect(await screen.findByText('Couldn’t load the cash to hand over.')).toBeOnTheScreen()
  expect(screen.queryByText('₦0.00')).toBeNull()
})
