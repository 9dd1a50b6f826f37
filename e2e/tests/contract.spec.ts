import { randomUUID } from 'node:crypto'

import type * as z from 'zod'

import * as api from '@/services/generated'
import * as schemas from '@/services/generated/zod.gen'

import { fakeTest } from '../support/fakeFixtures'
import { listReceipts, setPrice } from '../support/fillSteps'
import { expect, test as serverTest } from '../support/fixtures'
import { generateTagPayload, PRICE_PER_KG_MINOR, type Station } from '../support/Station'

const expectRefusal = (request: Promise<unknown>, status: number, code: api.ErrorCode) =>
  expect(request).rejects.toMatchObject({ response: { status, data: { code, message: expect.any(String) } } })

const allowVehicle = async (station: Station, vehicleId: string, clientKey = randomUUID()) => {
  const { client } = await station.getStaff('entry')
  return api.createGateEntry({
    client,
    body: { clientKey, vehicleId, locationId: station.location.id, decision: 'allowed' },
  })
}

const repeatFill = async (station: Station, receipt: api.ReceiptDetail, changes: Partial<api.FillCreate> = {}) => {
  const { client } = await station.getStaff('filler')
  const { clientKey, gateEntryId, armId, paymentType } = receipt
  const body = {
    clientKey,
    gateEntryId,
    armId,
    quantityKg: '10.5',
    paymentType,
    expectedPricePerKgMinor: PRICE_PER_KG_MINOR,
  }
  return api.createFill({ client, body: { ...body, ...changes } })
}

for (const [target, test] of Object.entries({ server: serverTest, fake: fakeTest })) {
  test.describe(`the ${target}`, () => {
    test('refuses unknown credentials', async ({ apiUrl }) => {
      const body = { email: `${randomUUID()}@example.com`, password: randomUUID() }

      await expectRefusal(api.signInWithPassword({ baseURL: apiUrl, body }), 401, 'invalid_credentials')
    })

    test('refuses a request without a token', async ({ apiUrl }) => {
      await expectRefusal(api.listVehicles({ baseURL: apiUrl }), 401, 'unauthenticated')
    })

    test('refuses a token after sign-out', async ({ station }) => {
      const { client } = station.admin

      await api.signOut({ client })

      await expectRefusal(api.getCurrentUser({ client }), 401, 'unauthenticated')
    })

    test('refuses the token of a disabled user', async ({ station }) => {
      const { client, user } = await station.getStaff('filler')

      await api.disableUser({ client: station.admin.client, path: { user_id: user.id } })

      await expectRefusal(api.getCurrentUser({ client }), 403, 'account_disabled')
    })

    test('refuses a route of another role', async ({ station }) => {
      const { client } = await station.getStaff('filler')

      await expectRefusal(api.listUsers({ client }), 403, 'forbidden')
    })

    test('refuses a duplicate registration number in another letter case', async ({ station }) => {
      const { regNumber } = await station.createPendingVehicle()

      await expectRefusal(
        station.createPendingVehicle({ regNumber: regNumber.toLowerCase() }),
        409,
        'duplicate_reg_number',
      )
    })

    test('refuses a stale version', async ({ station }) => {
      const { id, version } = await station.createPendingVehicle()
      const request = { client: station.admin.client, path: { vehicle_id: id } }

      await api.updateVehicle({ ...request, body: { version, makeModel: 'Kia Rio' } })

      await expectRefusal(
        api.updateVehicle({ ...request, body: { version, makeModel: 'Kia Soul' } }),
        409,
        'stale_version',
      )
    })

    test('refuses to admit a pending vehicle', async ({ station }) => {
      const { id } = await station.createPendingVehicle()

      await expectRefusal(allowVehicle(station, id), 409, 'vehicle_not_approved')
    })

    test('refuses to admit a vehicle twice', async ({ station }) => {
      const { id } = await station.createAdmittedVehicle()

      await expectRefusal(allowVehicle(station, id), 409, 'already_inside')
    })

    test('replays a gate decision with the same clientKey', async ({ station }) => {
      const { id } = await station.createApprovedVehicle()
      const clientKey = randomUUID()
      const { data: gateEntry } = await allowVehicle(station, id, clientKey)

      expect(await allowVehicle(station, id, clientKey)).toMatchObject({ status: 200, data: { id: gateEntry.id } })
    })

    test('numbers a receipt and rounds its amount half up', async ({ station }) => {
      await setPrice(station, { pricePerKgMinor: 7650 })

      const receipt = await station.createFill({ quantityKg: '8.29', expectedPricePerKgMinor: 7650 })

      expect(receipt).toMatchObject({ amountMinor: 63_419, quantityKg: '8.290' })
      expect(receipt.receiptNo).toMatch(new RegExp(`^${station.location.code}-\\d{8}-0001$`))
    })

    test('replays a fill without a second debit', async ({ station }) => {
      const account = await station.createAccount({ kind: 'credit', creditLimitMinor: 600_000 })
      const receipt = await station.createFill({ paymentType: 'credit' }, { accountId: account.id })

      expect(await repeatFill(station, receipt)).toMatchObject({ status: 200, data: { id: receipt.id } })

      const { data } = await api.getAccount({ client: station.admin.client, path: { account_id: account.id } })
      expect(data.balanceMinor).toBe(525_000)
      expect(await listReceipts(station)).toHaveLength(1)
    })

    test('refuses a clientKey with other values', async ({ station }) => {
      const receipt = await station.createFill()

      await expectRefusal(repeatFill(station, receipt, { quantityKg: '4' }), 409, 'client_key_reused')
    })

    test('refuses a second fill of one gate entry', async ({ station }) => {
      const receipt = await station.createFill()

      await expectRefusal(repeatFill(station, receipt, { clientKey: randomUUID() }), 409, 'gate_entry_not_open')
    })

    test('refuses a fill at an outdated price', async ({ station }) => {
      await setPrice(station, { pricePerKgMinor: 52_000 })

      await expectRefusal(station.createFill(), 409, 'price_changed')
    })

    test('refuses an advance fill above the balance', async ({ station }) => {
      const { id: accountId } = await station.createAccount({ kind: 'advance' })

      await expectRefusal(station.createFill({ paymentType: 'advance' }, { accountId }), 409, 'insufficient_balance')
    })

    test('answers each read in its OpenAPI schema', async ({ station }) => {
      const { admin, location, arm } = station
      const tagCode = generateTagPayload()
      const { id: accountId } = await station.createAccount({ kind: 'credit', creditLimitMinor: 600_000 })
      const receipt = await station.createFill({ paymentType: 'credit' }, { accountId, tagCode })
      await station.createAdmittedVehicle()
      const dateRange = `startDate=${receipt.businessDate}&endDate=${receipt.businessDate}`
      const readsByRole: Partial<Record<api.Role, Record<string, z.ZodType>>> = {
        admin: {
          '/me': schemas.zCurrentUser,
          '/users': schemas.zUserPage,
          [`/users/${admin.user.id}`]: schemas.zUserDetail,
          '/locations': schemas.zPageLocationListItem,
          [`/locations/${location.id}`]: schemas.zLocationDetail,
          [`/locations/${location.id}/prices`]: schemas.zPagePriceDetail,
          '/accounts': schemas.zAccountPage,
          [`/accounts/${accountId}/entries`]: schemas.zPageLedgerEntry,
          [`/accounts/${accountId}/statement?${dateRange}`]: schemas.zAccountStatement,
          '/vehicles': schemas.zPageVehicleSummary,
          [`/vehicles/${receipt.vehicleId}`]: schemas.zVehicleDetail,
          '/tag-batches': schemas.zPageTagBatchSummary,
          '/cash-handovers': schemas.zPageCashHandoverSummary,
          '/audit-log': schemas.zPageAuditLogEntry,
          [`/reports/sales?${dateRange}`]: schemas.zSalesReport,
        },
        filler: {
          [`/scans/vehicle?locationId=${location.id}&scannedCode=${tagCode}`]: schemas.zVehicleScan,
          [`/scans/arm?locationId=${location.id}&scannedCode=${arm.qrPayload}`]: schemas.zArmScan,
          [`/queue?locationId=${location.id}`]: schemas.zQueue,
          '/gate-entries': schemas.zGateEntryPage,
          '/receipts': schemas.zPageReceiptSummary,
          [`/receipts/${receipt.id}`]: schemas.zReceiptDetail,
          '/cash-handovers/pending': schemas.zPendingHandoverList,
        },
      }

      for (const { client, user } of [admin, await station.getStaff('filler')]) {
        for (const [url, schema] of Object.entries(readsByRole[user.role] ?? {})) {
          const { data } = await client.get({ url, security: [{ scheme: 'bearer', type: 'http' }] })
          expect.soft(schema.safeParse(data).error, url).toBeUndefined()
        }
      }
    })
  })
}
