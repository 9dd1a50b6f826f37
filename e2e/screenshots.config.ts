import { defineConfig } from '@playwright/test'

import { buildBaseConfig, EMPTY_BACKEND, SCREENSHOT_BACKEND } from './support/servers'

export default defineConfig(buildBaseConfig([SCREENSHOT_BACKEND, EMPTY_BACKEND]), { testDir: 'screenshots' })
