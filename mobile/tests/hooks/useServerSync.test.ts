import { act, screen } from '@testing-library/react-native'

import { replaceToken } from '@/stores/sessionStore'

import { FakeWebSocket } from '../support/FakeWebSocket'
import { fakeApi, openTab, publishEvent, renderApp, setAppState } from '../support/renderApp'

const renderEmptyQueue = async () => {
  await renderApp({ role: 'filler' })
  await screen.findByText('No vehicles waiting')
  return FakeWebSocket.getLatest()
}

it('disconnects in the background and reconnects in the foreground', async () => {
  const socket = await renderEmptyQueue()

  setAppState('background')
  expect(socket.close).toHaveBeenCalled()
  expect(FakeWebSocket.getLatest()).toBe(socket)

  setAppState('active')
  expect(FakeWebSocket.getLatest()).not.toBe(socket)
})

it('refetches on return to the foreground', async () => {
  await renderEmptyQueue()
  setAppState('background')
  const { regNumber } = fakeApi.addGateEntry(fakeApi.addVehicle())

  setAppState('active')

  expect(await screen.findByText(regNumber)).toBeVisible()
})

it('reconnects with a replaced token', async () => {
  await renderEmptyQueue()
  const { token } = fakeApi.createSession(fakeApi.getUser('filler'))

  act(() => replaceToken(token))
  FakeWebSocket.getLatest().emitSubscribed()

  expect(FakeWebSocket.getLatest().send).toHaveBeenCalledWith(token)
})

it('signs out a disabled user whose socket the server closes', async () => {
  const socket = await renderEmptyQueue()

  fakeApi.getUser('filler').status = 'disabled'
  socket.emitClose(4403)

  expect(await screen.findByText('Account disabled, contact your admin.')).toBeVisible()
})

it('opens the new role’s home when the server closes the socket for changed rights', async () => {
  const socket = await renderEmptyQueue()

  Object.assign(fakeApi.getUser('filler'), { role: 'incharge', accessVersion: 2 })
  socket.emitClose(4409)

  expect(await screen.findByText('Your admin changed your role or locations.')).toBeOnTheScreen()
  expect(await screen.findByText('No registrations waiting.')).toBeVisible()
})

it('defers the refetch of a hidden tab until the user returns to it', async () => {
  const firstReceipt = fakeApi.addReceipt({ regNumber: 'FST-001' })
  await renderEmptyQueue()
  await openTab('Receipts')
  await screen.findByText(firstReceipt.regNumber)
  await openTab(/^Queue/)
  fakeApi.requests = []

  const secondReceipt = fakeApi.addReceipt({ regNumber: 'FST-002' })
  const gateEntry = fakeApi.addGateEntry(fakeApi.addVehicle())
  publishEvent('fill')
  await screen.findByText(gateEntry.regNumber)
  expect(fakeApi.getRequests('GET', '/receipts')).toEqual([])

  await openTab('Receipts')
  expect(await screen.findByText(secondReceipt.regNumber)).toBeVisible()
})
