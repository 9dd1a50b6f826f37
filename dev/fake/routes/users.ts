import { Hono } from 'hono'

import type * as api from '@/services/generated'
import { zUserCreate } from '@/services/generated/zod.gen'

import type { FakeStore } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, requireRole, throwConflictIf } from '../http'

export const createUserRoutes = (store: FakeStore): Hono<FakeEnv> =>
  new Hono<FakeEnv>()
    .use('/users/*', requireRole('admin'))
    .get('/users', (context) => {
      const page = buildPage(context, store.users)
      return context.json<api.UserPage>({ ...page, totalCount: page.items.length })
    })
    .post('/users', async (context) => {
      const body = await parseBody(context, zUserCreate)
      const email = body.email.toLowerCase()
      const isDuplicate = store.users.some((user) => user.email === email)
      throwConflictIf(isDuplicate, 'duplicate_email')
      const user = store.addUser({ ...body, email, displayStatus: 'invited', lastSignInAt: null, canDelete: true })
      return context.json(user, 201)
    })
    .get('/users/:id', (context) => context.json(getById(store.users, context.req.param('id'))))
    .patch('/users/:id', async (context) => {
      const user = getById(store.users, context.req.param('id'))
      const changes = await parseBody(context, zUserCreate.partial())
      Object.assign(user, changes)
      user.locations = user.locationIds.map((id) => getById(store.locations, id))
      user.accessVersion += 1
      return context.json(user)
    })
    .delete('/users/:id', (context) => {
      const user = getById(store.users, context.req.param('id'))
      throwConflictIf(!user.canDelete, 'user_has_signed_in')
      store.users = store.users.filter(({ id }) => id !== user.id)
      return context.body(null, 204)
    })
    .post('/users/:id/:action{(?:disable|enable)}', (context) => {
      const user = getById(store.users, context.req.param('id'))
      user.status = context.req.param('action') === 'disable' ? 'disabled' : 'active'
      user.displayStatus = user.status
      return context.json(user)
    })
