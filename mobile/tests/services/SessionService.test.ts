import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import logins from '../../../dev/logins.json'
import { renderNewDraft, UNUSED_TAG } from '../support/registration'
import { fakeApi, fillField, openTab, pressButton, renderApp, restartApp, scanCode } from '../support/renderApp'
import { readStoredCache, waitUntilCached } from '../support/storedCache'

const SECOND_USER = { name: 'Ngozi Okafor', email: 'ngozi@example.com' }

const signOut = async () => {
  await pressButton('Profile')
  await pressButton('Sign out')
  fireEvent.press(within(await screen.findByLabelText(/^Sign out, /)).getByRole('button', { name: 'Sign out' }))
  await screen.findByRole('button', { name: 'Sign in' })
}

const signIn = async (email: string) => {
  await fillField('Email', email)
  await fillField('Password', logins.password)
  await pressButton('Sign in')
  await screen.findByRole('button', { name: 'Profile' })
}

it('signs out while the server has not answered', async () => {
  const { device } = await renderApp({ role: 'filler' })
  fakeApi.holdResponses('POST', '/auth/logout')

  await signOut()

  expect(await device.tokenStorage.getToken()).toBeNull()
  await waitFor(() => expect(fakeApi.usersByToken.size).toBe(0))
})

it('returns to sign-in when the stored token is unreadable', async () => {
  const { device } = await renderApp({ role: 'filler' })
  device.tokenStorage.getToken.mockRejectedValue(new Error('decryption failed'))

  await restartApp(device)

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible()
})

describe('a second user on the same phone', () => {
  it('gets none of the first user’s cache', async () => {
    const { regNumber } = fakeApi.addVehicle({ status: 'pending' })
    fakeApi.addUser({ ...SECOND_USER, role: 'incharge' })
    await renderApp({ role: 'incharge' })
    await waitUntilCached(regNumber)

    await signOut()
    fakeApi.stubError('GET', '/vehicles', 503, 'service_unavailable')
    await signIn(SECOND_USER.email)

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible()
    expect(screen.queryByText(regNumber)).toBeNull()
    expect(await readStoredCache()).not.toContain(regNumber)
  })

  it('gets none of the photos and files that the first user viewed or shared', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache')
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache')
    const { device } = await renderApp({ role: 'filler' })

    await signOut()

    expect(clearMemoryCache).toHaveBeenCalled()
    expect(clearDiskCache).toHaveBeenCalled()
    await waitFor(() => expect(device.sharing.deleteSharedFiles).toHaveBeenCalled())
  })
})

describe('a draft with a photo, after its registrar has signed out', () => {
  beforeEach(async () => {
    fakeApi.addUser({ ...SECOND_USER, role: 'registrar' })
    const { device } = await renderNewDraft()
    await fillField('Registration number', 'FST-118-AA')
    await pressButton('Take photo')
    await screen.findByRole('button', { name: 'View photo 1' })
    await restartApp(device)
    await signOut()
  })

  it('is not listed for a second user', async () => {
    await signIn(SECOND_USER.email)

    await openTab(/^My submissions/)

    expect(await screen.findByText('No submissions yet')).toBeVisible()
    expect(screen.queryByText('FST-118-AA')).toBeNull()
  })

  it('does not open when a second user scans its tag', async () => {
    await signIn(SECOND_USER.email)

    await scanCode(UNUSED_TAG)

    expect(await screen.findByLabelText('Registration number')).toHaveDisplayValue('')
    expect(screen.queryByRole('button', { name: 'View photo 1' })).toBeNull()
  })

  it('opens again for its registrar', async () => {
    await signIn(logins.emails.registrar)

    await scanCode(UNUSED_TAG)

    expect(await screen.findByLabelText('Registration number')).toHaveDisplayValue('FST-118-AA')
    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeVisible()
  })
})
