import { act } from '@testing-library/react-native'

import type { Entity } from '@/services/generated'

/** Replaces the global WebSocket. It stays silent until a test plays the server's part. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = []
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null
  send = jest.fn()
  close = jest.fn()

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this)
  }

  static getLatest() {
    const socket = FakeWebSocket.instances.at(-1)
    if (!socket) {
      throw new Error('the app has not opened a WebSocket')
    }
    return socket
  }

  emitMessage(message: object) {
    act(() => this.onmessage?.({ data: JSON.stringify(message) }))
  }

  emitSubscribed() {
    this.onopen?.()
    this.emitMessage({ type: 'subscribed', heartbeatIntervalSeconds: 20 })
  }

  emitClose(code: number) {
    act(() => this.onclose?.({ code }))
  }
}

/** Sends the app a live event, which makes it refetch the queries that depend on `topic`. */
export const publishEvent = (topic: Entity, locationId: string | null = null) =>
  FakeWebSocket.getLatest().emitMessage({ topic, locationId })

beforeEach(() => {
  FakeWebSocket.instances = []
  Object.assign(globalThis, { WebSocket: FakeWebSocket })
})
