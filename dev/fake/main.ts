import { parseArgs } from 'node:util'

import { serve } from '@hono/node-server'

import { createFakeApp } from './app'
import { SIGN_IN_CODE } from './recordDefaults'
import { createSeededStore } from './seed'

const { values } = parseArgs({ options: { port: { type: 'string', default: '8000' } } })
const app = createFakeApp(createSeededStore())

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(values.port) }, ({ address, port }) => {
  console.log(`Fake API on http://${address}:${port}. Every sign-in code is ${SIGN_IN_CODE}.`)
})
