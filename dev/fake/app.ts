import { Hono, type MiddlewareHandler } from 'hono'
import { cors } from 'hono/cors'
import * as z from 'zod'

import type { ErrorBody, Health } from '@/services/generated'

import type { FakeStore } from './FakeStore'
import { type FakeEnv, parseBody, Refusal, throwConflictIf } from './http'
import { createAccountRoutes } from './routes/accounts'
import { createAuthRoutes, requireSession } from './routes/auth'
import { createFillRoutes } from './routes/fills'
import { createGateRoutes } from './routes/gate'
import { createLocationRoutes } from './routes/locations'
import { sampleRoutes } from './routes/samples'
import { createUserRoutes } from './routes/users'
import { createVehicleRoutes } from './routes/vehicles'

const IDEMPOTENT_PATHS = ['/vehicles', '/gate-entries', '/fills', '/accounts', '/accounts/:id/entries']

/** Answers a repeated `clientKey` with the response of its first successful request. */
const replayClientKey =
  (store: FakeStore): MiddlewareHandler<FakeEnv> =>
  async (context, next) => {
    const { clientKey } = await parseBody(context, z.object({ clientKey: z.string().nullish() }))
    if (!clientKey) {
      return next()
    }
    const request = `${context.var.user.id} ${context.req.path} ${await context.req.text()}`
    const firstWrite = store.writesByClientKey.get(clientKey)
    if (firstWrite) {
      throwConflictIf(firstWrite.request !== request, 'client_key_reused')
      return context.body(firstWrite.response, 200, { 'Content-Type': 'application/json' })
    }
    await next()
    if (context.res.ok) {
      store.writesByClientKey.set(clientKey, { request, response: await context.res.clone().text() })
    }
  }

export const createFakeApp = (store: FakeStore): Hono<FakeEnv> =>
  new Hono<FakeEnv>()
    .onError((error, context) => {
      const { code, status } = error instanceof Refusal ? error : new Refusal(500, 'internal_error')
      return context.json<ErrorBody>({ code, message: error.message }, status)
    })
    .use(cors({ origin: '*', exposeHeaders: ['Fillgate-Access-Version'] }))
    .get('/health', (context) => context.json<Health>({ database: 'ok', redis: 'unavailable' }))
    .route('/', createAuthRoutes(store))
    .use(requireSession(store))
    .on('POST', IDEMPOTENT_PATHS, replayClientKey(store))
    .route('/', createUserRoutes(store))
    .route('/', createLocationRoutes(store))
    .route('/', createAccountRoutes(store))
    .route('/', createVehicleRoutes(store))
    .route('/', createGateRoutes(store))
    .route('/', createFillRoutes(store))
    .route('/', sampleRoutes)
    .all('*', (context) => {
      const message = `the fake API does not implement ${context.req.method} ${context.req.path}`
      return context.json<ErrorBody>({ code: 'method_not_allowed', message }, 501)
    })
