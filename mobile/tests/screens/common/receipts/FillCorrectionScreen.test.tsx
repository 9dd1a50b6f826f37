import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import type { ReceiptDetail } from '@/services/generated'

import { openReceipt, selectOption } from '../../../support/recordScreens'
import { fakeApi, fillField, pressButton } from '../../../support/renderApp'

const CASH_OPTIONS = { maxQuantityKg: '15.400', accountKind: null, accountName: null, availableMinor: null }
const ADVANCE_OPTIONS = {
  ...CASH_OPTIONS,
  accountKind: 'advance',
  accountName: 'Metro Cabs',
  availableMinor: 600_000,
} as const

const openCorrection = async (values: Partial<ReceiptDetail> = {}) => {
  const { receipt } = await openReceipt('incharge', { correctionOptions: CASH_OPTIONS, ...values })
  await pressButton('Correct fill')
  return receipt
}

const confirmCorrection = async (name: string) =>
  fireEvent.press(within(await screen.findByLabelText('Void this receipt?')).getByRole('button', { name }))

it('offers an In-charge no price correction', async () => {
  await openCorrection()

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('10.5')
  expect(screen.queryByLabelText('Price per kg')).toBeNull()
})

it('asks before an edited correction is discarded', async () => {
  await openCorrection()
  await fillField('Quantity', '4')
  await screen.findByText('₦2,000.00')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('shows the void receipt after its correction is saved', async () => {
  const receipt = await openCorrection()
  await selectOption(/Void only/)
  await pressButton('No gas delivered')
  await pressButton('Void receipt')
  Object.assign(receipt, { voidedAt: receipt.at, voidedByName: 'Idris Bello', correctionOptions: null })
  fakeApi.stubRoute('POST', `/fills/${receipt.id}/void`, { body: { voidedFill: receipt, replacementFill: null } })

  await confirmCorrection('Void receipt')

  expect(await screen.findByText('VOID - not a valid receipt')).toBeOnTheScreen()
})

it.each([
  ['clears a preset reason', 'Wrong quantity', ''],
  ['keeps a typed reason', 'Pump fault', 'Pump fault'],
])('%s when the mode changes', async (_title, reason, expectedReason) => {
  await openCorrection()
  await fillField('Reason', reason)

  await selectOption(/Void only/)

  await screen.findByRole('button', { name: 'Void receipt' })
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expectedReason)
})

it('retries an unconfirmed correction that the account’s funds no longer cover', async () => {
  const receipt = await openCorrection({ paymentType: 'advance', correctionOptions: ADVANCE_OPTIONS })
  const path = `/fills/${receipt.id}/void`
  fakeApi.stubError('POST', path, 500, 'internal_error')
  await fillField('Quantity', '12')
  await pressButton('Wrong quantity')
  await pressButton('Void and replace')
  await screen.findByLabelText('Void this receipt?')
  receipt.correctionOptions = { ...ADVANCE_OPTIONS, availableMinor: 525_000 }
  await confirmCorrection('Void and replace')
  await screen.findByText(/^Not enough/)

  await pressButton('Try again')

  await waitFor(() => expect(fakeApi.getRequests('POST', path)).toHaveLength(2))
})

it('clears the error of an unchanged replacement when the payment type changes', async () => {
  await openCorrection({ paymentType: 'advance', correctionOptions: ADVANCE_OPTIONS })
  await pressButton('Void and replace')
  await screen.findByText(/^Nothing has changed/)

  await pressButton(/^Payment/)
  await selectOption(/Cash/)

  await waitFor(() => expect(screen.queryByText(/^Nothing has changed/)).toBeNull())
})
