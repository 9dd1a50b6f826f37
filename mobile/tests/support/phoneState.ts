import { EventEmitter } from 'node:events'

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

import { fakeApi } from './fakeApi'

const emitter = new EventEmitter().setMaxListeners(0)
let isConnected = true

/** Switches the phone's network. For an unreachable server on a connected phone, set `fakeApi.isReachable`. */
export const setNetworkConnected = (value: boolean) => {
  isConnected = value
  fakeApi.isReachable = value
  act(() => void emitter.emit('network', { isConnected }))
}

export const setAppState = (state: AppStateStatus) => {
  AppState.currentState = state
  act(() => void emitter.emit('change', state))
}

beforeEach(() => {
  isConnected = true
  AppState.currentState = 'active'
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    emitter.on(type, listener)
    return { remove: () => emitter.off(type, listener) }
  })
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    emitter.on('network', listener)
    listener({ isConnected } as NetInfoState)
    return () => void emitter.off('network', listener)
  })
})
