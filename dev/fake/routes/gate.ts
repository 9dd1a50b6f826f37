import { Hono } from 'hono'

import type * as api from '@/services/generated'
import { zGateEntryCreate } from '@/services/generated/zod.gen'

import type { FakeStore, FakeVehicle } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, requireRole, throwConflictIf } from '../http'

const getScanResult = ({ status, cylinderTestStatus }: FakeVehicle, isInside: boolean): api.ScanResult => {
  if (isInside && status !== 'suspended') {
    return 'already_inside'
  }
  return status === 'approved' && cylinderTestStatus === 'overdue' ? 'test_overdue' : status
}

export const createGateRoutes = (store: FakeStore): Hono<FakeEnv> => {
  const getPrice = (locationId?: string): number | null =>
    store.locations.find(({ id }) => id === locationId)?.currentPrice?.pricePerKgMinor ?? null

  const listOpenEntries = (locationId?: string): api.GateEntrySummary[] =>
    store.gateEntries.filter((entry) => entry.state === 'open' && entry.locationId === locationId)

  const describeVehicle = (vehicle: FakeVehicle, isInside: boolean): Omit<api.QueueItem, 'gateEntry'> => ({
    result: getScanResult(vehicle, isInside),
    vehicle: { ...vehicle, lastFillAt: store.receipts.find(({ vehicleId }) => vehicleId === vehicle.id)?.at ?? null },
    account: store.accounts.find(({ id }) => id === vehicle.accountId) ?? null,
  })

  return new Hono<FakeEnv>()
    .get('/scans/vehicle', (context) => {
      const { scannedCode = '', locationId } = context.req.query()
      const vehicle = store.vehicles.find(({ tagPayload, tagShortCode }) =>
        [tagPayload, tagShortCode].includes(scannedCode),
      )
      const gateEntry = listOpenEntries(locationId).find(({ vehicleId }) => vehicleId === vehicle?.id) ?? null
      const isReplaced = store.replacedTagPayloads.includes(scannedCode)
      return context.json<api.VehicleScan>({
        ...(vehicle
          ? describeVehicle(vehicle, gateEntry !== null)
          : { result: isReplaced ? 'tag_replaced' : 'unregistered', vehicle: null, account: null }),
        tag: vehicle
          ? { state: 'linked', payload: vehicle.tagPayload, shortCode: vehicle.tagShortCode }
          : { state: isReplaced ? 'replaced' : 'unused', payload: scannedCode, shortCode: null },
        gateEntry,
        isInUserLocations: context.var.user.locationIds.some((id) => id === vehicle?.locationId),
        pricePerKgMinor: getPrice(locationId),
        recentReceiptId: store.receipts.find(({ vehicleId }) => !gateEntry && vehicleId === vehicle?.id)?.id ?? null,
      })
    })
    .get('/scans/arm', (context) => {
      const { scannedCode, locationId } = context.req.query()
      const arms = store.listArms()
      const arm = getById(
        arms,
        arms.find(({ qrPayload, shortCode }) => scannedCode === qrPayload || scannedCode === shortCode)?.id,
      )
      const dispenser = store.getDispenser(arm.dispenserId)
      throwConflictIf(dispenser.locationId !== locationId, 'arm_location_mismatch')
      throwConflictIf(!arm.active, 'arm_inactive')
      return context.json<api.ArmScan>({
        ...arm,
        dispenserLabel: dispenser.label,
        pricePerKgMinor: getPrice(locationId),
      })
    })
    .get('/queue', (context) => {
      const location = getById(store.locations, context.req.query('locationId'))
      return context.json<api.Queue>({
        pricePerKgMinor: getPrice(location.id),
        nextPriceEffectiveFrom: null,
        timeZone: location.timeZone,
        todayFillCount: store.receipts.length,
        items: listOpenEntries(location.id)
          .reverse()
          .map((gateEntry) => ({ ...describeVehicle(getById(store.vehicles, gateEntry.vehicleId), true), gateEntry })),
      })
    })
    .get('/gate-entries', (context) => {
      const allowed = store.gateEntries.filter(({ decision }) => decision === 'allowed').length
      const todayCounts = { allowed, rejected: store.gateEntries.length - allowed }
      return context.json<api.GateEntryPage>({ ...buildPage(context, store.gateEntries), todayCounts })
    })
    .post('/gate-entries', requireRole('entry'), async (context) => {
      const { vehicleId, locationId, decision, reason = null } = await parseBody(context, zGateEntryCreate)
      const vehicle = getById(store.vehicles, vehicleId)
      if (decision === 'allowed') {
        const isInside = listOpenEntries(locationId).some((entry) => entry.vehicleId === vehicleId)
        throwConflictIf(vehicle.status !== 'approved', 'vehicle_not_approved')
        throwConflictIf(isInside, 'already_inside')
      }
      return context.json(store.addGateEntry(vehicle, { locationId, decision, reason }), 201)
    })
}
