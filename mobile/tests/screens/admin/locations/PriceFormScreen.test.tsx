import { screen } from '@testing-library/react-native'

import { openLocation, selectOption } from '../../../support/recordScreens'
import { answerPicker, fillField, pressButton } from '../../../support/renderApp'

it('refuses a scheduled price in the past', async () => {
  await openLocation()
  await pressButton('Change price')
  await fillField('New price per kg', '520')
  await selectOption(/Later/)

  await pressButton(/^Date/)
  await answerPicker(new Date(2020, 0, 1))
  await pressButton('Schedule price')

  expect(await screen.findByText(/That time has passed/)).toBeVisible()
})
