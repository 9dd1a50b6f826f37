import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'

import { endSession, selectLocation } from '@/stores/sessionStore'

import { fillVehicleForm, renderNewDraft, UNUSED_TAG } from '../../support/registration'
import { answerPicker, fakeApi, fillField, pressButton, renderApp, restartApp, scanCode } from '../../support/renderApp'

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

describe('while the storage is full', () => {
  const setItem = jest.mocked(AsyncStorage.setItem)
  const storeItem = setItem.getMockImplementation()

  beforeEach(async () => {
    await renderApp({ role: 'registrar' })
    setItem.mockImplementation(async (key, value) => {
      if (key === 'fillgate.drafts') {
        throw new Error('the disk is full')
      }
      await storeItem?.(key, value)
    })
    await scanCode(UNUSED_TAG)
    await fillVehicleForm()
  })

  afterEach(() => setItem.mockImplementation(storeItem))

  it('reports that the draft is not saved', async () => {
    expect(await screen.findByText(/Couldn’t save this draft/)).toBeVisible()
    expect(screen.queryByText(/draft saved/)).toBeNull()
  })

  it('submits the draft', async () => {
    await pressButton('Submit for approval')

    expect(await screen.findByText('Submitted for approval')).toBeVisible()
  })
})

it('asks for a new tag when the draft’s tag was replaced', async () => {
  await renderNewDraft()
  await fillVehicleForm()
  fakeApi.stubError('POST', '/vehicles', 409, 'tag_revoked')

  await pressButton('Submit for approval')

  expect(await screen.findByText('Scan a new tag')).toBeVisible()
})

describe('with a cylinder test date in the past', () => {
  beforeEach(async () => {
    await renderNewDraft()
    await fillVehicleForm()
    await pressButton('Test due')
    await answerPicker(new Date(2020, 2, 14))
  })

  it('warns that the gate refuses the vehicle', async () => {
    expect(await screen.findByText(/^The cylinder test was due on 14 Mar 2020/)).toBeVisible()
  })

  it('does not promise entry after the submission', async () => {
    const vehicle = fakeApi.addVehicle({ status: 'pending', cylinderTestStatus: 'overdue' })
    fakeApi.stubRoute('POST', '/vehicles', { status: 201, body: vehicle })

    await pressButton('Submit for approval')

    expect(await screen.findByText(/can’t enter until its cylinder is tested again/)).toBeVisible()
  })
})
