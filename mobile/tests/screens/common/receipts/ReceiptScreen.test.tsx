import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import type { ReceiptDetail, Role } from '@/services/generated'

import { fakeApi, fillField, openTab, pressButton, renderApp } from '../../../support/renderApp'

const correctionOptions = { maxQuantityKg: '15.400', accountKind: null, accountName: null, availableMinor: null }

const openReceipt = async (role: Role, values: Partial<ReceiptDetail> = {}) => {
  const receipt = fakeApi.addReceipt(values)
  const { device } = await renderApp({ role })
  await openTab(/Receipts/)
  await pressButton(new RegExp(receipt.receiptNo))
  return { receipt, device }
}

it('names the shared image after the receipt', async () => {
  const { receipt, device } = await openReceipt('filler')

  await pressButton('Share image')

  await waitFor(() =>
    expect(device.sharing.shareViewImage).toHaveBeenCalledWith(expect.anything(), `${receipt.receiptNo}.png`),
  )
})

it('reports a failure to print', async () => {
  const { device } = await openReceipt('filler')
  device.sharing.printHtml.mockRejectedValue(new Error('no print service'))

  await pressButton('Print')

  expect(await screen.findByText(/Couldn’t share or print/)).toBeOnTheScreen()
})

it('offers an In-charge no price correction', async () => {
  await openReceipt('incharge', { correctionOptions })

  await pressButton('Correct fill')

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('10.5')
  expect(screen.queryByLabelText('Price per kg')).toBeNull()
})

it('asks before an edited correction is discarded', async () => {
  await openReceipt('incharge', { correctionOptions })
  await pressButton('Correct fill')
  await fillField('Quantity', '4')
  await screen.findByText('₦2,000.00')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('shows the void receipt after its correction is saved', async () => {
  const { receipt } = await openReceipt('incharge', { correctionOptions })
  await pressButton('Correct fill')
  fireEvent.press(await screen.findByRole('radio', { name: /Void only/ }))
  await pressButton('No gas delivered')
  await pressButton('Void receipt')
  const dialog = within(await screen.findByLabelText(`Void ${receipt.receiptNo}?`))
  Object.assign(receipt, { voidedAt: receipt.at, voidedByName: 'Idris Bello', correctionOptions: null })
  fakeApi.stubRoute('POST', `/fills/${receipt.id}/void`, { body: { voidedFill: receipt, replacementFill: null } })

  fireEvent.press(dialog.getByRole('button', { name: 'Void receipt' }))

  expect(await screen.findByText('VOID - not a valid receipt')).toBeOnTheScreen()
})
