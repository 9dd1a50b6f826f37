import { screen, waitFor } from '@testing-library/react-native'

import { openLocation } from '../../../support/recordScreens'
import { fakeApi, pressButton } from '../../../support/renderApp'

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

it('reports a new arm as saved when a retry follows a lost response', async () => {
  const path = `/dispensers/${fakeApi.arm.dispenserId}/arms`
  fakeApi.dropNextResponse('POST', path)
  await openLocation()
  await pressButton('Add arm to Dispenser 1')
  await pressButton('Save')
  await screen.findByText('No connection – try again')
  fakeApi.stubError('POST', path, 409, 'duplicate_label')

  await pressButton('Save')

  expect(await screen.findByText('Arm B saved')).toBeOnTheScreen()
})
