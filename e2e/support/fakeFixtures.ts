import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, rename, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import path from 'node:path'

import { getRequestListener } from '@hono/node-server'
import { Hono } from 'hono'
import * as z from 'zod'

import type { CodeRequest } from '@/services/generated'

import { test } from './fixtures'
import { MAIL_DIRECTORY } from './servers'
import { createFakeApp } from '../../dev/fake/app'
import { SIGN_IN_CODE } from '../../dev/fake/recordDefaults'
import { createSeededStore } from '../../dev/fake/seed'

/** Stores the fake's code as the SMTP stand-in would, so that `Station` signs its staff in unchanged. */
const deliverCodeMail = async ({ email }: CodeRequest): Promise<void> => {
  const filePath = path.join(MAIL_DIRECTORY, randomUUID())
  await mkdir(MAIL_DIRECTORY, { recursive: true })
  await writeFile(filePath, JSON.stringify({ to: email, subject: '', text: `Your code is ${SIGN_IN_CODE}`, html: '' }))
  // Other workers read every .json file, so it must be complete when it gets that name.
  await rename(filePath, `${filePath}.json`)
}

/** The usual fixtures on a new in-memory fake instead of the real server. */
export const fakeTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  apiUrl: async ({}, provide) => {
    const app = new Hono()
      .post('/auth/code/request', async (context, next) => {
        await deliverCodeMail(await context.req.json<CodeRequest>())
        await next()
      })
      .route('/', createFakeApp(createSeededStore()))
    const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }))
    await once(server.listen(0, '127.0.0.1'), 'listening')
    await provide(`http://127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`)
    server.close().closeAllConnections()
  },
})
