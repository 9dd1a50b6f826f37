import { defineConfig } from '@playwright/test'

import { buildBaseConfig, SCREENSHOT_BACKEND } from './support/servers'

export default defineConfig(buildBaseConfig([SCREENSHOT_BACKEND]), { testDir: 'screenshots' })
