import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SAMPLES } from '../../../../../dev/fake/routes/samples'
import { fakeApi, openDrawerDestination, pressButton, renderApp } from '../../../support/renderApp'

it('never prints a replaced tag', async () => {
  const { tagBatch } = SAMPLES
  const linkedTag = { ...tagBatch.tags[0], id: 'linked', shortCode: '1111-1111', vehicleId: 'vehicle' }
  const replacedTag = { ...linkedTag, id: 'replaced', shortCode: '2222-2222', revokedAt: tagBatch.createdAt }
  const body = { ...tagBatch, tagCount: 2, usedCount: 2, tags: [linkedTag, replacedTag] }
  fakeApi.stubRoute('GET', `/tag-batches/${tagBatch.id}`, { body })
  const { device } = await renderApp({ role: 'admin' })
  await openDrawerDestination('Tags')
  await pressButton(/1 tag/)

  fireEvent.press(await screen.findByRole('radio', { name: 'All 2' }))
  await pressButton('Print 1 tag')

  await waitFor(() => expect(device.sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining('1111-1111')))
  expect(device.sharing.printHtml).not.toHaveBeenCalledWith(expect.stringContaining('2222-2222'))
})
