import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { endSession, selectLocation } from '@/stores/sessionStore'

import { fillVehicleForm, renderNewDraft, UNUSED_TAG } from '../../support/registration'
import { fakeApi, fillField, pressButton, renderApp, restartApp, scanCode } from '../../support/renderApp'

it('sends nothing while a field is invalid', async () => {
  await renderNewDraft()

  await pressButton('Submit for approval')

  expect(await screen.findByText('Enter the number on the plate.')).toBeVisible()
  expect(fakeApi.getRequests('POST', '/vehicles')).toEqual([])
})

it('deletes a photo’s file once the submission is complete', async () => {
  const { device } = await renderNewDraft()
  device.photos.pickPhoto.mockResolvedValue({ status: 'picked', fileName: 'plate.jpg' })
  await fillVehicleForm()
  await pressButton('Take photo')
  await screen.findByText('Photos · 1 of 3')

  await pressButton('Submit for approval')

  expect(await screen.findByText('Submitted for approval')).toBeVisible()
  expect(device.photos.deletePhoto.mock.calls).toEqual([['plate.jpg']])
})

it('reopens the draft with the photo that was taken while Android had terminated the app', async () => {
  const { device } = await renderNewDraft()
  await fillField('Registration number', 'OLD-001')
  await pressButton('Back')
  await scanCode('VT:7d1c2e90-41b7-4a63-8f0e-5a9b6c3d2e11')
  device.photos.pickPhoto.mockReturnValue(new Promise(() => {}))
  await pressButton('Take photo')
  await waitFor(() => expect(device.photos.pickPhoto).toHaveBeenCalled())
  device.photos.recoverPendingPhoto.mockResolvedValueOnce('recovered.jpg')

  await restartApp(device)

  expect(await screen.findByText('Photos · 1 of 3')).toBeVisible()
  expect(screen.getByLabelText('Registration number')).toHaveDisplayValue('')
})

it('keeps a draft after the session ends', async () => {
  const { device } = await renderNewDraft()
  await fillField('Owner name', 'Metro Cabs Ltd')
  act(() => endSession('account_disabled'))
  await restartApp(device)
  screen.unmount()

  await renderApp({ role: 'registrar', device })
  await scanCode(UNUSED_TAG)

  expect(await screen.findByLabelText('Owner name')).toHaveDisplayValue('Metro Cabs Ltd')
})

it('submits a draft at the location where it was started', async () => {
  const otherLocation = fakeApi.addLocation({ code: 'LKK', name: 'Lekki Station' })
  fakeApi.getUser('registrar').locations.push(otherLocation)
  await renderNewDraft()
  await fillVehicleForm()
  act(() => selectLocation(otherLocation.id))
  await screen.findByText('Started at Ikeja Station, and will be submitted there.')

  await pressButton('Submit for approval')

  await screen.findByText('Submitted for approval')
  expect(fakeApi.vehicles).toMatchObject([{ locationName: 'Ikeja Station' }])
})

it('offers Settings when the camera is denied for a photo', async () => {
  const { device } = await renderNewDraft()
  device.photos.pickPhoto.mockResolvedValue({ status: 'denied' })

  await pressButton('Take photo')
  await pressButton('Settings')

  expect(device.openSettings).toHaveBeenCalled()
})

it('says so when the draft cannot be stored', async () => {
  await renderNewDraft()
  const field = await screen.findByLabelText('Owner name')
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'))

  fireEvent.changeText(field, 'Metro Cabs Ltd')

  expect(await screen.findByText(/Couldn’t save this draft/)).toBeVisible()
  expect(screen.queryByText(/draft saved/)).toBeNull()
})

it('asks for a new tag when the draft’s tag was replaced', async () => {
  await renderNewDraft()
  await fillVehicleForm()
  fakeApi.stubError('POST', '/vehicles', 409, 'tag_revoked')

  await pressButton('Submit for approval')

  expect(await screen.findByText('Scan a new tag')).toBeVisible()
})
