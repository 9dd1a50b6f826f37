import { type QueryClient, type QueryKey, QueryObserver } from '@tanstack/react-query'

import { startLiveUpdates } from '@/services/liveUpdates'
import { createQueryClient } from '@/services/queryClient'
import { recheckSession } from '@/services/SessionService'

import { FakeWebSocket, publishEvent } from '../support/FakeWebSocket'

jest.mock('@/services/SessionService', () => ({ recheckSession: jest.fn() }))

let queryClient: QueryClient
let stopLiveUpdates: () => void

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000)

/** Puts a loaded query on screen, and returns the mock that its refetches call. */
const observeQuery = (queryKey: QueryKey) => {
  const queryFn = jest.fn(async () => 'refetched')
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'initial', refetchOnMount: false }).subscribe(
    jest.fn(),
  )
  return queryFn
}

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = createQueryClient()
  stopLiveUpdates = startLiveUpdates(queryClient, 'https://api.example.com', 'session-token')
})

afterEach(() => {
  stopLiveUpdates()
  jest.useRealTimers()
})

describe('before the subscription', () => {
  it('sends the token as the first message, not in the URL', () => {
    const socket = FakeWebSocket.getLatest()

    socket.onopen?.()

    expect(socket.url).toBe('wss://api.example.com/events')
    expect(socket.send.mock.calls).toEqual([['session-token']])
  })

  it('refetches periodically, except scans', async () => {
    const fetchQueue = observeQuery(['queue', 'ikeja'])
    const fetchScan = observeQuery(['scans', 'tag'])

    await advanceSeconds(35)

    expect(fetchQueue).toHaveBeenCalledTimes(3)
    expect(fetchScan).not.toHaveBeenCalled()
  })

  it('refetches when the subscription is confirmed', async () => {
    const fetchQueue = observeQuery(['queue', 'ikeja'])

    FakeWebSocket.getLatest().emitSubscribed()
    await advanceSeconds(1)

    expect(fetchQueue).toHaveBeenCalledTimes(1)
  })

  it('doubles the reconnect delay up to 30 seconds', async () => {
    for (const maxDelaySeconds of [1, 2, 4, 8, 16, 30, 30]) {
      const socket = FakeWebSocket.getLatest()
      jest.spyOn(Math, 'random').mockReturnValue(0)
      socket.emitClose(4503)
      jest.mocked(Math.random).mockRestore()

      await advanceSeconds(maxDelaySeconds - 0.5)
      expect(FakeWebSocket.getLatest()).toBe(socket)
      await advanceSeconds(0.5)
      expect(FakeWebSocket.getLatest()).not.toBe(socket)
    }
  })
})

describe('while subscribed', () => {
  beforeEach(() => FakeWebSocket.getLatest().emitSubscribed())

  it.each([
    ['gate_entry', 'ikeja', 1],
    ['vehicle', null, 1],
    ['gate_entry', 'lekki', 0],
    ['cash_handover', 'ikeja', 0],
  ] as const)(
    'a %s event at location %s refetches the Ikeja queue %i times',
    async (topic, locationId, expectedCount) => {
      const fetchQueue = observeQuery(['queue', 'ikeja'])

      publishEvent(topic, locationId)
      await advanceSeconds(1)

      expect(fetchQueue).toHaveBeenCalledTimes(expectedCount)
    },
  )

  it('coalesces a burst of events into one refetch', async () => {
    const fetchReceipts = observeQuery(['receipts'])

    Array.from({ length: 50 }, () => publishEvent('fill'))
    await advanceSeconds(5)

    expect(fetchReceipts).toHaveBeenCalledTimes(1)
  })

  it('refetches a report every 5 seconds under a stream of events', async () => {
    const fetchReport = observeQuery(['reports'])

    for (let second = 0; second < 11; second++) {
      publishEvent('fill')
      await advanceSeconds(1)
    }

    expect(fetchReport).toHaveBeenCalledTimes(2)
  })

  it('lets a slow refetch finish, and then refetches for the event that arrived meanwhile', async () => {
    const fetchReceipts = observeQuery(['receipts'])
    fetchReceipts.mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve('outdated'), 6000)))
    publishEvent('fill')
    await advanceSeconds(2)

    publishEvent('fill')
    await advanceSeconds(2)
    expect(fetchReceipts).toHaveBeenCalledTimes(1)

    await advanceSeconds(4)
    expect(queryClient.getQueryData(['receipts'])).toBe('refetched')
  })

  it('neither polls nor reconnects while heartbeats arrive', async () => {
    const fetchQueue = observeQuery(['queue', 'ikeja'])

    for (let heartbeatCount = 0; heartbeatCount < 6; heartbeatCount++) {
      await advanceSeconds(20)
      FakeWebSocket.getLatest().emitMessage({ type: 'heartbeat' })
    }

    expect(fetchQueue).not.toHaveBeenCalled()
    expect(FakeWebSocket.instances).toHaveLength(1)
  })

  it('replaces a socket whose heartbeat has stopped', async () => {
    const socket = FakeWebSocket.getLatest()

    await advanceSeconds(32)

    expect(socket.close).toHaveBeenCalled()
    expect(FakeWebSocket.instances).toHaveLength(2)
  })

  it('rechecks the session and resumes polling when the server closes the socket', async () => {
    const fetchQueue = observeQuery(['queue', 'ikeja'])

    FakeWebSocket.getLatest().emitClose(4503)
    expect(recheckSession).toHaveBeenCalledTimes(1)

    await advanceSeconds(11)
    expect(fetchQueue).toHaveBeenCalledTimes(1)
  })

  it('neither refetches nor reconnects after it is stopped', async () => {
    const fetchQueue = observeQuery(['queue', 'ikeja'])
    publishEvent('fill')

    stopLiveUpdates()
    await advanceSeconds(120)

    expect(fetchQueue).not.toHaveBeenCalled()
    expect(FakeWebSocket.instances).toHaveLength(1)
  })
})
