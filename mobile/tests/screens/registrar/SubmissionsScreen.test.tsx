import { screen, waitFor } from '@testing-library/react-native'

import { renderNewDraft } from '../../support/registration'
import { fillField, openTab, pressButton } from '../../support/renderApp'

const openSubmissions = async () => {
  await pressButton('Back')
  await openTab(/My submissions/)
}

it('does not list an untouched draft', async () => {
  await renderNewDraft()

  await openSubmissions()

  expect(await screen.findByText('No submissions yet')).toBeVisible()
})

it('applies the search to drafts', async () => {
  await renderNewDraft()
  await fillField('Registration number', 'fst-118-aa')
  await openSubmissions()
  await screen.findByText('FST-118-AA')

  await fillField('Search number or owner', 'KJA')

  expect(await screen.findByText('Nothing matches')).toBeVisible()
  expect(screen.queryByText('FST-118-AA')).toBeNull()
})

it('deletes a draft with its photo file', async () => {
  const { device } = await renderNewDraft()
  await fillField('Registration number', 'FST-118-AA')
  await pressButton('Take photo')
  await screen.findByText('Photos · 1 of 3')
  await openSubmissions()

  await pressButton('Delete draft: FST-118-AA')
  await pressButton('Delete draft')

  expect(await screen.findByText('No submissions yet')).toBeVisible()
  await waitFor(() => expect(device.photos.deletePhoto).toHaveBeenCalledTimes(1))
})
