import { screen } from '@testing-library/react-native'

import { buildAuditEntry } from '../../../support/auditEntries'
import { UNUSED_TAG } from '../../../support/registration'
import {
  fakeApi,
  openDrawerDestination,
  pressButton,
  publishEvent,
  renderApp,
  scanCode,
} from '../../../support/renderApp'

const renderVehicle = async (role: 'admin' | 'registrar', { regNumber }: { regNumber: string }) => {
  await renderApp({ role })
  await (role === 'admin' ? openDrawerDestination('Vehicles') : pressButton('Find a vehicle'))
  await pressButton(new RegExp(regNumber))
  await screen.findByRole('heading', { name: regNumber })
}

it('shows an Admin the recent fills', async () => {
  const vehicle = fakeApi.addVehicle()
  const receipt = fakeApi.addReceipt({ vehicleId: vehicle.id })

  await renderVehicle('admin', vehicle)

  expect(await screen.findByText(receipt.receiptNo)).toBeVisible()
})

it('opens the full history', async () => {
  const vehicle = fakeApi.addVehicle()
  const items = ['Ada', 'Bola', 'Chidi', 'Dayo'].map((userName) => buildAuditEntry({ id: userName, userName }))
  fakeApi.stubRoute('GET', `/vehicles/${vehicle.id}/history`, { body: { items, nextCursor: null } })
  await renderVehicle('admin', vehicle)

  await pressButton('Full history')

  expect(await screen.findByText(/^Dayo approved/)).toBeVisible()
})

it('hides suspension, fills and history from a registrar', async () => {
  await renderVehicle('registrar', fakeApi.addVehicle())

  expect(screen.getByRole('button', { name: 'Replace tag' })).toBeVisible()
  expect(screen.queryByText(/^(Suspend|Recent fills|History)$/)).toBeNull()
})

it('suspends the version that was on screen when the reason sheet opened', async () => {
  const vehicle = fakeApi.addVehicle({ version: 1 })
  const path = `/vehicles/${vehicle.id}/suspend`
  fakeApi.stubError('POST', path, 409, 'stale_version')
  await renderVehicle('admin', vehicle)
  await pressButton('Suspend')
  Object.assign(vehicle, { version: 2, makeModel: 'Toyota Camry' })
  publishEvent('vehicle')
  await screen.findByText('Toyota Camry', { includeHiddenElements: true })

  await pressButton('Unpaid bills')
  await pressButton('Suspend vehicle')

  expect(await screen.findByText('Changed by someone else, reload.')).toBeOnTheScreen()
  expect(fakeApi.getRequests('POST', path)[0]?.body).toEqual({ version: 1, reason: 'Unpaid bills' })
})

it('keeps the scanned tag for a retry when the replacement cannot be sent', async () => {
  await renderVehicle('registrar', fakeApi.addVehicle())
  await pressButton('Replace tag')
  await scanCode(UNUSED_TAG)
  await screen.findByText('New tag')
  fakeApi.isReachable = false

  await pressButton('Replace tag')

  expect(await screen.findByText('No connection – try again')).toBeVisible()
  expect(screen.getByText('New tag')).toBeVisible()
})
