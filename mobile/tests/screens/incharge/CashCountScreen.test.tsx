import { screen } from '@testing-library/react-native'

import { SAMPLES } from '../../../../dev/fake/routes/samples'
import { fakeApi, fillField, openTab, pressButton, publishEvent, renderApp } from '../../support/renderApp'

const startCount = async () => {
  await renderApp({ role: 'incharge' })
  await openTab(/Cash/)
  await pressButton(/2 fills · since/)
  await screen.findByText('Expected from Femi Ade')
}

it('shows the difference while the count is typed', async () => {
  await startCount()

  await fillField('Cash counted', '10,000')

  expect(await screen.findByText('₦500.00 short. Add a note.')).toBeOnTheScreen()
})

it('keeps the expected amount when a live event announces another fill', async () => {
  await startCount()
  const items = [{ ...SAMPLES.pendingHandover, expectedMinor: 1_250_000 }]
  fakeApi.stubRoute('GET', '/cash-handovers/pending', { body: { items } })

  await publishEvent('fill')

  // The Cash tab under the count has received the new amount.
  await screen.findAllByText('₦12,500.00', { includeHiddenElements: true })
  expect(screen.getByText('₦10,500.00')).toBeOnTheScreen()
  expect(screen.queryByText('₦12,500.00')).toBeNull()
})

it('does not refer to a new amount when someone else has counted the cash', async () => {
  await startCount()
  await fillField('Cash counted', '10,500')
  fakeApi.stubError('POST', '/cash-handovers', 409, 'handover_changed')
  fakeApi.stubRoute('GET', '/cash-handovers/pending', { body: { items: [] } })

  await pressButton('Record handover')

  expect(await screen.findByText('Nothing to count')).toBeOnTheScreen()
  expect(screen.queryByText(/Check the new amount/)).toBeNull()
})
