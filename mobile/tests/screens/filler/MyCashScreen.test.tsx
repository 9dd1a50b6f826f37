import { screen } from '@testing-library/react-native'

import { fakeApi, openTab, pressButton, publishEvent, renderApp } from '../../support/renderApp'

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

it('marks the uncounted cash as outdated when only its refetch fails', async () => {
  await renderApp({ role: 'filler' })
  await openTab(/My cash/)
  await screen.findByText('Cash to hand over')
  fakeApi.stubError('GET', '/cash-handovers/pending', 429, 'rate_limited')

  await publishEvent('fill')

  expect(await screen.findByText(/This cash may be out of date/)).toBeOnTheScreen()
})
