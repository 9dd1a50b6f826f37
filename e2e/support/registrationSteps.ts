import { expect } from '@playwright/test'

import * as api from '@/services/generated'

import type { AppDriver } from './AppDriver'
import { generateTagPayload, type Station } from './Station'

/** Starts the app as the sample registrar and scans an unused tag. */
export const openNewDraft = async (app: AppDriver): Promise<void> => {
  await app.openAs('registrar')
  await app.scanCode(generateTagPayload())
  await expect(app.getField('Registration number')).toBeVisible()
}

export const fillVehicleForm = async (app: AppDriver, regNumber: string): Promise<void> => {
  await app.getField('Registration number').fill(regNumber)
  await app.getField('Make and model').fill('Toyota Corolla')
  await app.getField('Cylinder capacity').fill('14')
  await app.getField('Owner name').fill('Metro Cabs Ltd')
  await app.getField('Owner phone').fill('0800 000 0117')
}

/** Takes photos until the open form, which has none yet, holds `photoCount`. */
export const takePhotos = async (app: AppDriver, photoCount: number): Promise<void> => {
  for (let number = 1; number <= photoCount; number++) {
    await app.pressButton('Take photo')
    await expect(app.getButton(`View photo ${number}`)).toBeVisible()
  }
}

export const PHOTO_UPLOAD_PATH = '/vehicles/*/photos'

/** Fails the second photo upload. If `isStored`, the server receives it and only the response is lost. */
export const failSecondUpload = async (app: AppDriver, { isStored = false } = {}): Promise<void> => {
  let uploadCount = 0
  await app.page.route(app.apiUrl + PHOTO_UPLOAD_PATH, async (route) => {
    if (++uploadCount !== 2) {
      return route.fallback()
    }
    if (isStored) {
      await route.fetch()
    }
    return route.abort()
  })
}

/** Returns the station's vehicles as the server holds them, newest first. */
export const listStationVehicles = async ({
  admin: { client },
  location,
}: Station): Promise<(api.VehicleDetail & { photoCount: number })[]> => {
  const { data: page } = await api.listVehicles({ client, query: { locationId: location.id } })
  const responses = await Promise.all(page.items.map(({ id }) => api.getVehicle({ client, path: { vehicle_id: id } })))
  return responses.map(({ data }) => ({ ...data, photoCount: data.photoUrls.length }))
}
