import { fireEvent, screen } from '@testing-library/react-native'

import { fakeApi, fillField, pressButton, renderApp, scanCode } from '../../support/renderApp'

const openVehicle = async () => {
  fakeApi.addGateEntry(fakeApi.addVehicle({ regNumber: 'EKY-093-QB', status: 'approved', cylinderKg: '14.000' }))
  await renderApp({ role: 'filler' })
  await pressButton(/EKY-093-QB/)
}

const enterQuantity = async (text: string) => {
  await openVehicle()
  await pressButton('Confirm and scan arm')
  await scanCode(fakeApi.arm.qrPayload)
  await fillField('Quantity in kg', text)
}

it('blocks the fill before dispensing when no price is set', async () => {
  fakeApi.location.currentPrice = null

  await openVehicle()

  expect(await screen.findByRole('heading', { name: 'Price not set for this location.' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Confirm and scan arm' })).toBeNull()
})

it('reports a quantity above the cylinder’s limit as it is typed', async () => {
  await enterQuantity('15.401')

  expect(await screen.findByText('This cylinder takes at most 15.4 kg.')).toBeVisible()
})

it('sends one request for a double tap', async () => {
  await enterQuantity('10,5')
  const button = screen.getByRole('button', { name: 'Generate receipt' })

  fireEvent.press(button)
  fireEvent.press(button)

  expect(await screen.findByText(/^IKJ-\d{8}-0001$/)).toBeVisible()
  expect(fakeApi.getRequests('POST', '/fills')).toMatchObject([{ body: { quantityKg: '10.5', paymentType: 'cash' } }])
})

it('asks before discarding a typed quantity', async () => {
  await enterQuantity('4')

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('withdraws the question about leaving when the receipt arrives', async () => {
  await enterQuantity('4')
  const releaseResponse = fakeApi.holdResponses('POST', '/fills')
  await pressButton('Generate receipt')
  await screen.findByRole('button', { name: 'Generate receipt', busy: true })
  await pressButton('Back')
  await screen.findByText('Leave EKY-093-QB without a receipt?')

  releaseResponse()

  expect(await screen.findByText(/^IKJ-\d{8}-0001$/)).toBeVisible()
  expect(screen.queryByText(/without a receipt/)).toBeNull()
})
