import { screen, waitFor } from '@testing-library/react-native'

import { openAccount } from '../../../support/recordScreens'
import { fakeApi, pressButton } from '../../../support/renderApp'
import { SAMPLE_STATEMENT } from '../../../support/sampleStatement'

it('shares the statement as a named PDF', async () => {
  const account = fakeApi.addAccount({ name: 'Island Cabs', kind: 'credit' })
  fakeApi.stubRoute('GET', `/accounts/${account.id}/statement`, { body: SAMPLE_STATEMENT })
  const { sharing } = await openAccount(account)
  await pressButton('Statement')

  await pressButton('Share PDF')

  await waitFor(() =>
    expect(sharing.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('ABC-123'),
      expect.stringMatching(/^statement-Island-Cabs-.*\.pdf$/),
    ),
  )
})

it('offers only the CSV for a statement with too many entries', async () => {
  const account = fakeApi.addAccount()
  const body = { code: 'validation_failed', message: 'too many entries', fieldErrors: { endDate: 'too many entries' } }
  fakeApi.stubRoute('GET', `/accounts/${account.id}/statement`, { status: 422, body })
  await openAccount(account)

  await pressButton('Statement')

  expect(await screen.findByText('Too many entries to show')).toBeVisible()
  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeEnabled()
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull()
})
