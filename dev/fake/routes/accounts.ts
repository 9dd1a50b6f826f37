import { Hono } from 'hono'

import { zAccountCreate, zAccountEntryCreate, zAccountUpdate } from '@/services/generated/zod.gen'

import type { FakeStore } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, requireRole } from '../http'

export const createAccountRoutes = (store: FakeStore): Hono<FakeEnv> =>
  new Hono<FakeEnv>()
    .get('/accounts', requireRole('admin', 'registrar'), (context) => context.json(buildPage(context, store.accounts)))
    .use('/accounts/*', requireRole('admin'))
    .post('/accounts', async (context) => {
      const { name, kind, creditLimitMinor, openingBalanceMinor } = await parseBody(context, zAccountCreate)
      return context.json(store.addAccount({ name, kind, creditLimitMinor, balanceMinor: openingBalanceMinor }), 201)
    })
    .get('/accounts/:id', (context) => context.json(getById(store.accounts, context.req.param('id'))))
    .patch('/accounts/:id', async (context) => {
      const account = getById(store.accounts, context.req.param('id'))
      const { name, creditLimitMinor } = await parseBody(context, zAccountUpdate)
      const values = { name: name ?? account.name, creditLimitMinor: creditLimitMinor ?? account.creditLimitMinor }
      return context.json(store.updateAccount(account, values))
    })
    .get('/accounts/:id/entries', (context) => {
      const entries = store.accountEntries.filter(({ accountId }) => accountId === context.req.param('id'))
      return context.json(buildPage(context, entries))
    })
    .post('/accounts/:id/entries', async (context) => {
      const account = getById(store.accounts, context.req.param('id'))
      const { kind, amountMinor, note = null } = await parseBody(context, zAccountEntryCreate)
      const isRepayment = kind === 'topup' && account.kind === 'credit'
      const values = { kind, note, amountMinor: isRepayment ? -amountMinor : amountMinor }
      return context.json(store.addAccountEntry(account, values), 201)
    })
