import { defineConfig } from '@playwright/test'

import { buildBaseConfig, EMPTY_BACKEND, SEEDED_BACKEND } from './support/servers'

export default defineConfig(buildBaseConfig([SEEDED_BACKEND, EMPTY_BACKEND]), { testDir: 'tests', fullyParallel: true })
