import { screen } from '@testing-library/react-native'

import { openLocations } from '../../../support/recordScreens'
import { fakeApi } from '../../../support/renderApp'

it('marks a location without a price', async () => {
  fakeApi.addLocation({ code: 'LEK', name: 'Lekki Station' })

  await openLocations()

  expect(await screen.findByRole('button', { name: /Lekki Station/ })).toHaveTextContent(/No price/)
})
