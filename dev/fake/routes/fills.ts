import BigNumber from 'bignumber.js'
import { Hono } from 'hono'

import type * as api from '@/services/generated'
import { zFillCreate } from '@/services/generated/zod.gen'

import type { FakeStore, FakeVehicle } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, Refusal, requireRole, throwConflictIf } from '../http'

export const createFillRoutes = (store: FakeStore): Hono<FakeEnv> => {
  const debitAccount = (
    vehicle: FakeVehicle,
    kind: api.AccountKind,
    amountMinor: number,
  ): Partial<api.ReceiptDetail> => {
    const account = store.accounts.find(({ id }) => id === vehicle.accountId)
    if (account?.kind !== kind) {
      throw new Refusal(409, 'account_required')
    }
    const isCredit = kind === 'credit'
    throwConflictIf(amountMinor > account.availableMinor, isCredit ? 'credit_limit_exceeded' : 'insufficient_balance')
    store.addAccountEntry(account, { kind: 'fill', amountMinor: isCredit ? amountMinor : -amountMinor })
    return { accountId: account.id, accountName: account.name, balanceAfterMinor: account.balanceMinor }
  }

  return new Hono<FakeEnv>()
    .post('/fills', requireRole('filler'), async (context) => {
      const { expectedPricePerKgMinor: pricePerKgMinor, ...body } = await parseBody(context, zFillCreate)
      const gateEntry = getById(store.gateEntries, body.gateEntryId)
      const vehicle = getById(store.vehicles, gateEntry.vehicleId)
      const location = getById(store.locations, gateEntry.locationId)
      const arm = getById(store.listArms(), body.armId)
      throwConflictIf(gateEntry.state !== 'open', 'gate_entry_not_open')
      throwConflictIf(location.currentPrice === null, 'price_not_set')
      throwConflictIf(location.currentPrice?.pricePerKgMinor !== pricePerKgMinor, 'price_changed')

      const quantityKg = new BigNumber(body.quantityKg)
      const amountMinor = quantityKg.times(pricePerKgMinor).integerValue(BigNumber.ROUND_HALF_UP).toNumber()
      const receipt = store.addReceipt({
        ...body,
        ...(body.paymentType !== 'cash' && debitAccount(vehicle, body.paymentType, amountMinor)),
        quantityKg: quantityKg.toFixed(3),
        pricePerKgMinor,
        amountMinor,
        locationId: location.id,
        vehicleId: vehicle.id,
        regNumber: vehicle.regNumber,
        dispenserLabel: store.getDispenser(arm.dispenserId).label,
        armLabel: arm.label,
      })
      gateEntry.state = 'filled'
      return context.json(receipt, 201)
    })
    .use('/receipts/*', requireRole('admin', 'incharge', 'filler'))
    .get('/receipts', (context) => context.json(buildPage(context, store.receipts)))
    .get('/receipts/:id', (context) => context.json(getById(store.receipts, context.req.param('id'))))
}
