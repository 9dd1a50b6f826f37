import { screen } from '@testing-library/react-native'

import { openLocation, openLocations } from '../../../support/recordScreens'
import { fakeApi, fillField, pressButton } from '../../../support/renderApp'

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

it('refuses a first price of zero', async () => {
  await openLocations()
  await pressButton('Add')

  await fillField('Price per kg', '0')
  await pressButton('Save location')

  expect(await screen.findByText('Enter more than zero.')).toBeVisible()
})

it('opens the new location when a retry follows a lost response', async () => {
  fakeApi.dropNextResponse('POST', '/locations')
  await openLocations()
  await pressButton('Add')
  await fillField('Name', 'Lekki Station')
  await fillField('Code', 'LEK')
  await pressButton('Save location')
  await screen.findByText('No connection – try again')

  await pressButton('Save location')

  expect(await screen.findByText('No dispensers yet')).toBeVisible()
})
