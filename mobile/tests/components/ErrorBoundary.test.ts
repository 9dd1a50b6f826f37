import { screen } from '@testing-library/react-native'

import { fakeApi, pressButton, renderApp } from '../support/renderApp'

const renderCrashedQueue = async () => {
  fakeApi.stubRoute('GET', '/queue', { body: { items: [{}], pricePerKgMinor: null, todayFillCount: 0 } })
  const { device } = await renderApp({ role: 'filler' })
  await screen.findByText('Something went wrong')
  return { device }
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation())
afterEach(() => jest.mocked(console.error).mockRestore())

it('reports a render error with the user’s id and role', async () => {
  const { device } = await renderCrashedQueue()

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError))
  expect(device.crashReporter.setUser).toHaveBeenLastCalledWith({ id: fakeApi.getUser('filler').id, role: 'filler' })
})

it('returns to the home screen, still signed in', async () => {
  await renderCrashedQueue()
  fakeApi.restoreRoute('GET', '/queue')

  await pressButton('Back to home')

  expect(await screen.findByText('No vehicles waiting')).toBeVisible()
})
