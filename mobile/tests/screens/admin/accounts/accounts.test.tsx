import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { AccountDetail } from '@/services/generated'

import { fakeApi, fillField, openDrawerDestination, pressButton, renderApp } from '../../../support/renderApp'
import { SAMPLE_STATEMENT } from '../../../support/sampleStatement'

const openAccounts = async () => {
  const { device } = await renderApp({ role: 'admin' })
  await openDrawerDestination('Customer accounts')
  return device
}

const openAccount = async ({ name }: AccountDetail) => {
  const device = await openAccounts()
  await pressButton(new RegExp(name))
  return device
}

const selectOption = async (name: RegExp) => fireEvent.press(await screen.findByRole('radio', { name }))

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

it('shows the current account of a vehicle that can be linked', async () => {
  fakeApi.addVehicle({ accountId: fakeApi.addAccount({ name: 'Harbour Haulage' }).id })
  await openAccount(fakeApi.addAccount({ name: 'Island Cabs' }))

  await selectOption(/Vehicles/)
  await pressButton('Link vehicle')

  expect(await screen.findByText('Linked to Harbour Haulage')).toBeVisible()
})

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
