import { screen } from '@testing-library/react-native'

import { openAccount, selectOption } from '../../../support/recordScreens'
import { fakeApi, fillField, pressButton } from '../../../support/renderApp'

it('requires a note for an adjustment', async () => {
  await openAccount(fakeApi.addAccount())
  await pressButton('Adjust balance')

  await fillField('Amount', '500')
  await pressButton('Continue')

  expect(await screen.findByText('Say why the balance changes.')).toBeVisible()
})

it('warns when an adjustment overdraws an advance account', async () => {
  await openAccount(fakeApi.addAccount({ name: 'Island Cabs', kind: 'advance', balanceMinor: 20_000 }))
  await pressButton('Adjust balance')

  await selectOption(/Take from the balance/)
  await fillField('Amount', '500')
  await fillField('Note', 'Refund')
  await pressButton('Continue')

  expect(await screen.findByText('Island Cabs will be overdrawn by ₦300.00.')).toBeOnTheScreen()
})

it('warns before leaving a top-up whose outcome is unknown', async () => {
  const account = fakeApi.addAccount({ kind: 'advance' })
  fakeApi.dropNextResponse('POST', `/accounts/${account.id}/entries`)
  await openAccount(account)
  await pressButton('Record top-up')
  await fillField('Amount received', '500')
  await pressButton('Continue')
  await pressButton('Record top-up')
  await screen.findByRole('button', { name: 'Try again', disabled: false })

  await pressButton('Back')

  expect(await screen.findByText(/Check the account before you enter it again/)).toBeOnTheScreen()
})
