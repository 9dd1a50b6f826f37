import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }))
jest.mock('@/config/env', () => ({ env: { apiUrl: 'https://api.example.com' } }))
// The preset has no mock for this native module.
jest.mock('@react-native-community/datetimepicker', () => ({}))

// Sentry starts an interval on import, which would keep the process alive.
jest.useFakeTimers()

it('starts on the sign-in screen without a global crypto object, as on Hermes', async () => {
  Reflect.deleteProperty(globalThis, 'crypto')

  jest.requireActual('../../index')
  const [RootComponent] = (registerRootComponent as jest.Mock).mock.lastCall
  render(<RootComponent />)

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible()
  expect(globalThis.crypto).toBeUndefined()
})
