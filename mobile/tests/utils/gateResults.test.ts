import { zScanResult } from '@/services/generated/zod.gen'
import { getResultHeading, HAPTICS_BY_RESULT, listRejectionReasons } from '@/utils/gateResults'

const RESULTS = zScanResult.options

it.each(['title', 'icon'] as const)('gives each scan result its own %s', (property) => {
  expect(new Set(RESULTS.map((result) => getResultHeading(result)[property])).size).toBe(RESULTS.length)
})

it('gives each scan result its own haptic pattern', () => {
  expect(new Set(RESULTS.map((result) => HAPTICS_BY_RESULT[result].join())).size).toBe(RESULTS.length)
})

it('offers the reason that the result implies first', () => {
  expect(listRejectionReasons('test_overdue')[0]).toBe('Cylinder test overdue')
})
