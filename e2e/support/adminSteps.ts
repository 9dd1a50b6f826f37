import { expect } from '@playwright/test'

import type { AppDriver } from './AppDriver'

const openRecord = async (app: AppDriver, destination: string, name: string): Promise<void> => {
  await app.openAs('admin')
  await app.openDrawerDestination(destination)
  await app.searchList(name)
  await app.page.getByRole('button', { name }).click()
  await expect(app.page.getByRole('heading', { name })).toBeVisible()
}

/** Starts the app as the sample Admin and opens the location whose name contains `name`. */
export const openLocation = (app: AppDriver, name: string): Promise<void> => openRecord(app, 'Locations', name)

/** Starts the app as the sample Admin and opens the account whose name contains `name`. */
export const openAccount = (app: AppDriver, name: string): Promise<void> => openRecord(app, 'Customer accounts', name)

export const openAddForm = async (app: AppDriver, destination: string): Promise<void> => {
  await app.openAs('admin')
  await app.openDrawerDestination(destination)
  await app.pressButton('Add')
}
