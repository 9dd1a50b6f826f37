import { setTimeout } from 'node:timers/promises'

import { test as baseTest, expect, type TestInfo } from '@playwright/test'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'

import { createPasswordSession } from './apiSessions'
import { AppDriver } from './AppDriver'
import { getApiUrl, SEEDED_BACKEND } from './servers'
import { Station } from './Station'
import logins from '../../dev/logins.json'

interface Fixtures {
  apiUrl: string
  app: AppDriver
  station: Station
}

/** Receipt numbers and daily totals restart at midnight in Lagos (UTC+1), so no test may span it. */
const waitUntilPastMidnight = async (testInfo: TestInfo): Promise<void> => {
  const remainingMs = millisecondsInDay - ((Date.now() + millisecondsInHour) % millisecondsInDay)
  if (remainingMs < testInfo.timeout) {
    testInfo.setTimeout(testInfo.timeout + remainingMs)
    await setTimeout(remainingMs)
  }
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: [getApiUrl(SEEDED_BACKEND), { option: true }],

  app: async ({ page, apiUrl }, provide) => {
    const uncaughtErrors: Error[] = []
    page.on('pageerror', (error) => uncaughtErrors.push(error))
    const app = new AppDriver(page, apiUrl)
    await provide(app)
    await app.restoreApi()
    expect(uncaughtErrors).toEqual([])
  },

  station: async ({ apiUrl }, provide, testInfo) => {
    await waitUntilPastMidnight(testInfo)
    await provide(await Station.create(apiUrl, await createPasswordSession(apiUrl, logins.emails.admin)))
  },
})

export { expect }
