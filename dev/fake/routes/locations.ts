import { Hono } from 'hono'

import type * as api from '@/services/generated'
import * as schemas from '@/services/generated/zod.gen'

import type { FakeStore } from '../FakeStore'
import { buildPage, type FakeEnv, getById, parseBody, requireRole, throwConflictIf } from '../http'

const buildListItem = (location: api.LocationDetail): api.LocationListItem => ({
  ...location,
  pricePerKgMinor: location.currentPrice?.pricePerKgMinor ?? null,
  armCount: location.dispensers.flatMap(({ arms }) => arms).length,
})

export const createLocationRoutes = (store: FakeStore): Hono<FakeEnv> =>
  new Hono<FakeEnv>()
    .on(['POST', 'PATCH'], ['/locations/*', '/dispensers/*', '/arms/*'], requireRole('admin'))
    .get('/locations', (context) => context.json(buildPage(context, store.locations.map(buildListItem))))
    .post('/locations', async (context) => {
      const { pricePerKgMinor, ...values } = await parseBody(context, schemas.zLocationCreate)
      const isDuplicate = store.locations.some(({ code }) => code === values.code)
      throwConflictIf(isDuplicate, 'duplicate_location_code')
      const location = store.addLocation(values)
      if (pricePerKgMinor) {
        store.setPrice(location, pricePerKgMinor)
      }
      return context.json(location, 201)
    })
    .get('/locations/:id', (context) => context.json(getById(store.locations, context.req.param('id'))))
    .patch('/locations/:id', async (context) => {
      const changes = await parseBody(context, schemas.zLocationUpdate)
      return context.json(Object.assign(getById(store.locations, context.req.param('id')), changes))
    })
    .get('/locations/:id/prices', (context) => {
      const { currentPrice, scheduledPrices } = getById(store.locations, context.req.param('id'))
      return context.json(buildPage(context, scheduledPrices.concat(currentPrice ?? [])))
    })
    .post('/locations/:id/prices', async (context) => {
      const location = getById(store.locations, context.req.param('id'))
      const { pricePerKgMinor, effectiveFrom } = await parseBody(context, schemas.zPriceCreate)
      return context.json(store.setPrice(location, pricePerKgMinor, effectiveFrom), 201)
    })
    .post('/locations/:id/dispensers', async (context) => {
      const { label } = await parseBody(context, schemas.zDispenserCreate)
      return context.json(store.addDispenser(getById(store.locations, context.req.param('id')), label), 201)
    })
    .patch('/dispensers/:id', async (context) => {
      const changes = await parseBody(context, schemas.zDispenserUpdate)
      return context.json(Object.assign(store.getDispenser(context.req.param('id')), changes))
    })
    .post('/dispensers/:id/arms', async (context) => {
      const values = await parseBody(context, schemas.zArmCreate)
      return context.json(store.addArm(store.getDispenser(context.req.param('id')), values), 201)
    })
    .patch('/arms/:id', async (context) => {
      const changes = await parseBody(context, schemas.zArmUpdate)
      return context.json(Object.assign(getById(store.listArms(), context.req.param('id')), changes))
    })
