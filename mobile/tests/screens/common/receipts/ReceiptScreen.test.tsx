import { screen, waitFor } from '@testing-library/react-native'

import { openReceipt } from '../../../support/recordScreens'
import { pressButton } from '../../../support/renderApp'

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
