/** Exports the production entry for iOS and Android, and fails if a bundle holds development code. */
import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import * as z from 'zod'

const MOBILE_DIRECTORY = path.join(__dirname, '../mobile')
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|fixtures|mobile\/tests|node_modules\/(react-native-web|hono))\//

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

const listBundleSources = (platform: string): string[] => {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))).sources,
    )
}

// The Hermes compiler has no build for Linux on Arm.
execSync('expo export --platform ios --platform android --source-maps --no-bytecode', {
  cwd: MOBILE_DIRECTORY,
  stdio: 'inherit',
  env: { ...process.env, API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
})

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform)
  assert(sources.includes('/mobile/src/App.tsx'), `the ${platform} source map does not list /mobile/src/App.tsx`)
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  assert(developmentSources.length === 0, `the ${platform} bundle holds ${developmentSources.join(', ')}`)
  console.log(`${platform}: none of ${sources.length} modules is development code`)
}
