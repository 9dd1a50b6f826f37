import { expect } from '@playwright/test'

import * as api from '@/services/generated'
import { zVehicleDetail } from '@/services/generated/zod.gen'

import type { AppDriver } from './AppDriver'
import type { Station } from './Station'

/** Opens the row of `regNumber` in the list on screen. */
export const openVehicleRow = async (app: AppDriver, regNumber: string): Promise<void> => {
  await app.pressButton(new RegExp(`^${regNumber}`))
  await expect(app.page.getByRole('heading', { name: regNumber })).toBeVisible()
}

/** Opens a vehicle from the Admin's Vehicles screen. */
export const openAdminVehicle = async (app: AppDriver, regNumber: string): Promise<void> => {
  await app.openDrawerDestination('Vehicles')
  await app.searchList(regNumber)
  await openVehicleRow(app, regNumber)
}

/** Changes fields in every vehicle detail response. */
export const overrideVehicle = async (app: AppDriver, values: Partial<api.VehicleDetail>): Promise<void> => {
  await app.page.route(/\/vehicles\/[\da-f-]{36}$/, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...zVehicleDetail.parse(await response.json()), ...values } })
  })
}

export const suspendVehicle = async ({ admin }: Station, { id, version }: api.VehicleDetail): Promise<void> => {
  await api.suspendVehicle({ client: admin.client, path: { vehicle_id: id }, body: { version, reason: 'Leak' } })
}
