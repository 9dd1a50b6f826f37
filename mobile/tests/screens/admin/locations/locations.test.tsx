import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  answerPicker,
  fakeApi,
  fillField,
  openDrawerDestination,
  pressButton,
  renderApp,
} from '../../../support/renderApp'

const openLocations = async () => {
  const { device } = await renderApp({ role: 'admin' })
  await openDrawerDestination('Locations')
  return device
}

const openLocation = async () => {
  const device = await openLocations()
  await pressButton(/Ikeja Station/)
  return device
}

it('marks a location without a price', async () => {
  fakeApi.addLocation({ code: 'LEK', name: 'Lekki Station' })

  await openLocations()

  expect(await screen.findByRole('button', { name: /Lekki Station/ })).toHaveTextContent(/No price/)
})

it.each(['IK-J', 'IKEJANORTH'])('refuses the location code %s', async (code) => {
  await openLocations()
  await pressButton('Add')

  await fillField('Code', code)
  await pressButton('Save location')

  expect(await screen.findByText('Use 1 to 8 letters or digits, such as IKJ.')).toBeVisible()
})

it('locks the code of a location that has a receipt', async () => {
  fakeApi.location.isCodeLocked = true
  await openLocation()

  await pressButton('Edit location')

  expect(await screen.findByLabelText('Code')).toBeDisabled()
})

it('refuses a scheduled price in the past', async () => {
  await openLocation()
  await pressButton('Change price')
  await fillField('New price per kg', '520')
  fireEvent.press(screen.getByRole('radio', { name: /Later/ }))

  await pressButton(/^Date/)
  await answerPicker(new Date(2020, 0, 1))
  await pressButton('Schedule price')

  expect(await screen.findByText(/That time has passed/)).toBeVisible()
})

it('lists a scheduled price in the history at the location’s time', async () => {
  fakeApi.setPrice(fakeApi.location, 52_000, '2099-01-01T05:00:00Z')
  await openLocation()

  await pressButton('Price history')

  expect(await screen.findByText(/^From 1 Jan 2099, 06:00/)).toBeVisible()
})

it('shows an arm’s payload and short code', async () => {
  await openLocation()

  await pressButton(/Arm A/)

  expect(await screen.findByText(fakeApi.arm.qrPayload)).toBeVisible()
  expect(screen.getByText(fakeApi.arm.shortCode)).toBeVisible()
})

it('prints the arms of every dispenser', async () => {
  const secondArm = fakeApi.addArm(fakeApi.addDispenser(fakeApi.location, 'Dispenser 2'))
  const { sharing } = await openLocation()

  await pressButton('Print arm codes')

  const expectedCodes = new RegExp(`${fakeApi.arm.shortCode}.*${secondArm.shortCode}`, 's')
  await waitFor(() => expect(sharing.printHtml).toHaveBeenCalledWith(expect.stringMatching(expectedCodes)))
})
