import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { fakeApi, pressButton } from '../../../support/renderApp'
import { openUserList } from '../../../support/userSteps'

it('filters the list by status', async () => {
  await openUserList()

  await pressButton('Status')
  fireEvent.press(await screen.findByRole('radio', { name: 'Invited' }))

  await waitFor(() => expect(fakeApi.getRequests('GET', '/users').at(-1)?.query).toEqual({ status: 'invited' }))
})
