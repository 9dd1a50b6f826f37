import * as z from 'zod'

import { zEntity } from './generated/zod.gen'

/** How long the server may take to confirm the subscription, and how late a heartbeat may be. */
const MESSAGE_TIMEOUT_MS = 10_000
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

const eventSchema = z.object({ topic: zEntity, locationId: z.string().nullable() })
const subscribedSchema = z.object({ type: z.literal('subscribed'), heartbeatIntervalSeconds: z.number() })

export type LiveEvent = z.infer<typeof eventSchema>

interface EventHandlers {
  /** The server does not replay the events that preceded the subscription. */
  onSubscribed: () => void
  onEvent: (event: LiveEvent) => void
  /** The socket closed, failed to connect or timed out. */
  onDisconnected: () => void
}

/** The jitter spreads out the phones that reconnect after a server restart. */
const getReconnectDelayMs = (failureCount: number): number =>
  Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (1 - Math.random() / 2)

/** Keeps a socket to `WS /events` open, and returns the function that closes it. */
export const subscribeToEvents = (apiUrl: string, token: string, handlers: EventHandlers): (() => void) => {
  let socket: WebSocket
  // The message timeout while a socket is open, and the reconnect delay otherwise.
  let timer: ReturnType<typeof setTimeout>
  let heartbeatIntervalMs = 0
  let failureCount = 0

  const closeSocket = (): void => {
    clearTimeout(timer)
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    socket.close()
  }

  const handleDisconnect = (): void => {
    closeSocket()
    timer = setTimeout(openSocket, getReconnectDelayMs(failureCount))
    failureCount += 1
    handlers.onDisconnected()
  }

  const handleMessage = ({ data }: MessageEvent<string>): void => {
    const message: unknown = JSON.parse(data)
    const subscription = subscribedSchema.safeParse(message).data
    const event = eventSchema.safeParse(message).data
    if (subscription) {
      heartbeatIntervalMs = subscription.heartbeatIntervalSeconds * 1000
      failureCount = 0
      handlers.onSubscribed()
    } else if (event) {
      handlers.onEvent(event)
    }
    clearTimeout(timer)
    timer = setTimeout(handleDisconnect, heartbeatIntervalMs + MESSAGE_TIMEOUT_MS)
  }

  const openSocket = (): void => {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`)
    socket.onopen = () => socket.send(token)
    socket.onmessage = handleMessage
    socket.onclose = handleDisconnect
    timer = setTimeout(handleDisconnect, MESSAGE_TIMEOUT_MS)
  }

  openSocket()
  return closeSocket
}
