import { test as baseTest, expect } from '@playwright/test'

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

export const test = baseTest.extend<Fixtures>({
  apiUrl: [getApiUrl(SEEDED_BACKEND), { option: true }],

  app: async ({ page, apiUrl }, provide) => {
    const uncaughtErrors: Error[] = []
    page.on('pageerror', (error) => uncaughtErrors.push(error))
    await provide(new AppDriver(page, apiUrl))
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    expect(uncaughtErrors).toEqual([])
  },

  station: async ({ apiUrl }, provide) => {
    await provide(await Station.create(apiUrl, await createPasswordSession(apiUrl, logins.emails.admin)))
  },
})

export { expect }
