import { screen } from '@testing-library/react-native'

import { openAccount, selectOption } from '../../../support/recordScreens'
import { fakeApi, pressButton } from '../../../support/renderApp'

it('shows the current account of a vehicle that can be linked', async () => {
  fakeApi.addVehicle({ accountId: fakeApi.addAccount({ name: 'Harbour Haulage' }).id })
  await openAccount(fakeApi.addAccount({ name: 'Island Cabs' }))

  await selectOption(/Vehicles/)
  await pressButton('Link vehicle')

  expect(await screen.findByText('Linked to Harbour Haulage')).toBeVisible()
})
