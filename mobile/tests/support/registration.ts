import { screen } from '@testing-library/react-native'

import { fillField, renderApp, scanCode } from './renderApp'

export const UNUSED_TAG = 'VT:0b8f5a52-6c1d-4e0a-9d55-3f2a7c9e1b44'

export const renderNewDraft = async () => {
  const { device } = await renderApp({ role: 'registrar' })
  await scanCode(UNUSED_TAG)
  await screen.findByText('Register vehicle')
  return { device }
}

export const fillVehicleForm = async () => {
  await fillField('Registration number', 'FST-118-AA')
  await fillField('Make and model', 'Toyota Corolla')
  await fillField('Cylinder capacity', '14')
  await fillField('Owner name', 'Metro Cabs Ltd')
  await fillField('Owner phone', '0800 000 0117')
}
