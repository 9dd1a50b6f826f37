import { screen } from '@testing-library/react-native'

import { openAccount, openAccounts, selectOption } from '../../../support/recordScreens'
import { fakeApi, fillField, pressButton } from '../../../support/renderApp'

it('ignores a credit limit that was typed before choosing Advance', async () => {
  await openAccounts()
  await pressButton('Add')
  await fillField('Customer name', 'Island Cabs')
  await fillField('Credit limit', '5,000')

  await selectOption(/Advance/)
  await pressButton('Save account')

  await screen.findByText('No activity yet')
  expect(fakeApi.accounts).toMatchObject([{ kind: 'advance', creditLimitMinor: 0 }])
})

it('keeps a limit that another Admin set during a rename', async () => {
  const account = fakeApi.addAccount({ kind: 'credit', creditLimitMinor: 900_000 })
  await openAccount(account)
  await pressButton('Edit account')
  await fillField('Customer name', 'Island Cabs')
  fakeApi.updateAccount(account, { creditLimitMinor: 100_000 })

  await pressButton('Save account')

  expect(await screen.findByText('Limit ₦1,000.00')).toBeVisible()
})
