import { type Context, Hono, type MiddlewareHandler } from 'hono'

import type * as api from '@/services/generated'
import { zCodeRequest, zCodeVerification, zLoginRequest } from '@/services/generated/zod.gen'

import logins from '../../logins.json'
import type { FakeStore } from '../FakeStore'
import { type FakeEnv, type FakeUser, parseBody, Refusal } from '../http'
import { CURRENCY, SIGN_IN_CODE } from '../recordDefaults'

const getToken = (context: Context): string => context.req.header('Authorization')?.replace('Bearer ', '') ?? ''

const requireActiveUser = (user: FakeUser | undefined, unknownUserCode: api.ErrorCode): FakeUser => {
  if (!user) {
    throw new Refusal(401, unknownUserCode)
  }
  if (user.status === 'disabled') {
    throw new Refusal(403, 'account_disabled')
  }
  return user
}

export const requireSession =
  (store: FakeStore): MiddlewareHandler<FakeEnv> =>
  (context, next) => {
    const user = requireActiveUser(store.usersByToken.get(getToken(context)), 'unauthenticated')
    context.set('user', user)
    context.header('Fillgate-Access-Version', String(user.accessVersion))
    return next()
  }

export const createAuthRoutes = (store: FakeStore): Hono<FakeEnv> => {
  const signIn = (email: string, isSecretValid: boolean): api.SignInResult => {
    const user = store.users.find((candidate) => isSecretValid && candidate.email === email.toLowerCase())
    return store.createSession(requireActiveUser(user, 'invalid_credentials'))
  }

  return new Hono<FakeEnv>()
    .post('/auth/login', async (context) => {
      const { email, password } = await parseBody(context, zLoginRequest)
      return context.json(signIn(email, password === logins.password))
    })
    .post('/auth/code/request', async (context) => {
      const { email } = await parseBody(context, zCodeRequest)
      store.emailsWithCode.add(email)
      return context.body(null, 204)
    })
    .post('/auth/code/verify', async (context) => {
      const { email, code } = await parseBody(context, zCodeVerification)
      return context.json(signIn(email, code === SIGN_IN_CODE && store.emailsWithCode.delete(email)))
    })
    .post('/auth/logout', requireSession(store), (context) => {
      store.usersByToken.delete(getToken(context))
      return context.body(null, 204)
    })
    .get('/me', requireSession(store), (context) => context.json<api.CurrentUser>({ ...context.var.user, ...CURRENCY }))
}
