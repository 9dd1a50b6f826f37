import type { QueryClient } from '@tanstack/react-query'

import { ApiError } from '@/services/ApiError'
import { createQueryClient } from '@/services/queryClient'
import { fetchScan } from '@/services/scanCache'
import { setOffline } from '@/stores/connectionStore'

let queryClient: QueryClient

const returnScan = async (code: string) => `scan of ${code}`
const failWithoutConnection = () => Promise.reject(new ApiError('no_connection'))
const returnScanSlowly = () => new Promise((resolve) => setTimeout(() => resolve('current scan'), 8000))

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = createQueryClient()
})

afterEach(() => jest.useRealTimers())

it('returns the cached scan with its time when the server does not answer', async () => {
  const cachedAt = Date.now()
  await fetchScan(queryClient, 'tag', returnScan)
  jest.advanceTimersByTime(60_000)

  expect(await fetchScan(queryClient, 'tag', failWithoutConnection)).toEqual({ scan: 'scan of tag', cachedAt })
})

it.each([
  ['waits for a slow server while online', false, 'current scan'],
  ['does not wait for a stalled server while offline', true, 'scan of tag'],
])('%s', async (_title, isOffline, expectedScan) => {
  await fetchScan(queryClient, 'tag', returnScan)
  setOffline(isOffline)

  const lookup = fetchScan(queryClient, 'tag', returnScanSlowly)
  await jest.runAllTimersAsync()

  expect((await lookup).scan).toBe(expectedScan)
})

it('discards a cached scan that the server has since refused', async () => {
  await fetchScan(queryClient, 'arm', returnScan)
  await expect(fetchScan(queryClient, 'arm', () => Promise.reject(new ApiError('arm_inactive')))).rejects.toThrow()

  await expect(fetchScan(queryClient, 'arm', failWithoutConnection)).rejects.toMatchObject({ code: 'no_connection' })
})

it('keeps the last 500 scans', async () => {
  for (let index = 0; index <= 500; index++) {
    await fetchScan(queryClient, `tag ${index}`, returnScan)
  }

  await expect(fetchScan(queryClient, 'tag 0', failWithoutConnection)).rejects.toMatchObject({ code: 'no_connection' })
  await expect(fetchScan(queryClient, 'tag 1', failWithoutConnection)).resolves.toMatchObject({ scan: 'scan of tag 1' })
})
