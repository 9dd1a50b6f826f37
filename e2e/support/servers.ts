import path from 'node:path'

import type { PlaywrightTestConfig } from '@playwright/test'
import which from 'which'

type WebServer = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>

export interface Backend {
  name: string
  port: number
  redisIndex: number
  isSeeded: boolean
}

export const SEEDED_BACKEND: Backend = { name: 'e2e', port: 8010, redisIndex: 10, isSeeded: true }
export const EMPTY_BACKEND: Backend = { name: 'e2e_empty', port: 8011, redisIndex: 11, isSeeded: false }
export const SCREENSHOT_BACKEND: Backend = { name: 'screenshots', port: 8012, redisIndex: 12, isSeeded: true }

export const PROJECT_DIRECTORY = path.join(__dirname, '../..')
/** Playwright empties it at the start of each run. */
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test-results')
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail')

const SMTP_PORT = 1035
const PREVIEW_PORT = 8091

export const getApiUrl = (backend: Backend): string => `http://127.0.0.1:${backend.port}`

const replacePath = (variableName: string, pathname: string): string => {
  const url = new URL(process.env[variableName] ?? '')
  url.pathname = pathname
  return url.href
}

/** Each backend has its own database and Redis index on the servers that the environment names. */
export const getBackendEnvironment = (backend: Backend): Record<string, string> => ({
  DATABASE_URL: replacePath('DATABASE_URL', `fillgate_${backend.name}`),
  REDIS_URL: replacePath('REDIS_URL', String(backend.redisIndex)),
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(SMTP_PORT),
  SMTP_SECURITY: 'none',
  CURRENCY: 'NGN',
})

const buildBackendServer = (backend: Backend): WebServer => ({
  command:
    `npm run -s db:prepare -- --reset ${backend.isSeeded ? '--seed' : '--no-seed'} && ` +
    `npx concurrently --raw "npm run -s serve:api -- --port ${backend.port}" "npm run -s serve:worker"`,
  url: `${getApiUrl(backend)}/health`,
  env: getBackendEnvironment(backend),
})

/** Returns the settings that start `backends`, the SMTP stand-in and the preview in a phone-sized Chromium. */
export const buildBaseConfig = (backends: Backend[]): PlaywrightTestConfig => ({
  outputDir: OUTPUT_DIRECTORY,
  workers: '75%',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Lagos',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    { command: `npm run -s serve:mail -- --port ${SMTP_PORT} --output-directory "${MAIL_DIRECTORY}"`, port: SMTP_PORT },
    ...backends.map(buildBackendServer),
    {
      command: `npm run -s serve:preview -- --no-dev --port ${PREVIEW_PORT}`,
      // The bundle's own address, so that the first test does not wait for Metro.
      url: `http://localhost:${PREVIEW_PORT}/dev/index.tsx.bundle?platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    },
  ].map((server) => ({ ...server, cwd: PROJECT_DIRECTORY, timeout: 300_000, reuseExistingServer: !process.env.CI })),
})
