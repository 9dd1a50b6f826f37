import BigNumber from 'bignumber.js'
import { Hono } from 'hono'

import type * as api from '@/services/generated'
import * as schemas from '@/services/generated/zod.gen'

import type { FakeStore, FakeVehicle } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, Refusal, requireRole, throwConflictIf } from '../http'

const MAX_PHOTO_COUNT = 3

const countByStatus = (vehicles: FakeVehicle[]): api.VehicleCounts => {
  const counts = { pending: 0, approved: 0, rejected: 0, suspended: 0, total: vehicles.length }
  for (const { status } of vehicles) {
    counts[status] += 1
  }
  return counts
}

export const createVehicleRoutes = (store: FakeStore): Hono<FakeEnv> => {
  const isRegNumberTaken = (regNumber: string, excludedId?: string): boolean =>
    store.vehicles.some((vehicle) => vehicle.regNumber === regNumber.toUpperCase() && vehicle.id !== excludedId)

  const getAtVersion = (id: string, version: number): FakeVehicle => {
    const vehicle = getById(store.vehicles, id)
    throwConflictIf(vehicle.version !== version, 'stale_version')
    return vehicle
  }

  const reviewVehicle = (id: string, version: number, decision: Partial<FakeVehicle>): FakeVehicle => {
    const vehicle = getAtVersion(id, version)
    throwConflictIf(vehicle.status !== 'pending', 'invalid_status_transition')
    return Object.assign(vehicle, decision, { version: version + 1 })
  }

  return new Hono<FakeEnv>()
    .get('/vehicles/:id/photos/:photoId', (context) => {
      const content = store.photosByUrl.get(context.req.path)
      if (!content) {
        throw new Refusal(404, 'not_found')
      }
      return context.body(content, 200, { 'Content-Type': 'image/jpeg' })
    })
    .use('/vehicles/*', requireRole('admin', 'registrar', 'incharge'))
    .get('/vehicles', (context) => context.json(buildPage(context, store.vehicles)))
    .get('/vehicles/counts', (context) => context.json(countByStatus(buildPage(context, store.vehicles).items)))
    .get('/vehicles/reg-number-availability', (context) => {
      const { regNumber = '', excludeVehicleId } = context.req.query()
      return context.json<api.RegNumberAvailability>({ available: !isRegNumberTaken(regNumber, excludeVehicleId) })
    })
    .get('/vehicles/:id', (context) => context.json(getById(store.vehicles, context.req.param('id'))))
    .post('/vehicles', requireRole('registrar'), async (context) => {
      const { tagCode, regNumber, cylinderKg, ...values } = await parseBody(context, schemas.zVehicleCreate)
      const isTagLinked = store.vehicles.some(({ tagPayload }) => tagPayload === tagCode)
      throwConflictIf(isTagLinked, 'tag_already_linked')
      throwConflictIf(isRegNumberTaken(regNumber), 'duplicate_reg_number')
      const vehicle = store.addVehicle({
        ...values,
        status: 'pending',
        tagId: tagCode.replace('VT:', ''),
        regNumber: regNumber.toUpperCase(),
        cylinderKg: new BigNumber(cylinderKg).toFixed(3),
      })
      return context.json(vehicle, 201)
    })
    .patch('/vehicles/:id', requireRole('admin', 'registrar'), async (context) => {
      const { version, ...changes } = await parseBody(context, schemas.zVehicleUpdate)
      const vehicle = getAtVersion(context.req.param('id'), version)
      throwConflictIf(isRegNumberTaken(changes.regNumber ?? '', vehicle.id), 'duplicate_reg_number')
      return context.json(Object.assign(vehicle, changes, { version: version + 1 }))
    })
    .post('/vehicles/:id/approve', requireRole('incharge'), async (context) => {
      const { version } = await parseBody(context, schemas.zVehicleVersionRequest)
      return context.json(reviewVehicle(context.req.param('id'), version, { status: 'approved' }))
    })
    .post('/vehicles/:id/reject', requireRole('incharge'), async (context) => {
      const { version, reason } = await parseBody(context, schemas.zVehicleReasonRequest)
      return context.json(reviewVehicle(context.req.param('id'), version, { status: 'rejected', rejectReason: reason }))
    })
    .post('/vehicles/:id/photos', requireRole('admin', 'registrar'), async (context) => {
      const vehicle = getById(store.vehicles, context.req.param('id'))
      throwConflictIf(vehicle.photoUrls.length >= MAX_PHOTO_COUNT, 'photo_limit_reached')
      const { file } = await context.req.parseBody()
      if (!file || typeof file === 'string') {
        throw new Refusal(422, 'invalid_image')
      }
      store.addPhoto(vehicle, new Uint8Array(await file.arrayBuffer()))
      return context.json(vehicle, 201)
    })
}
