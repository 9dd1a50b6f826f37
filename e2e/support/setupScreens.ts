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

/** From an account's screen: submits and confirms a payment or a top-up. */
export const recordTopup = async (
  app: AppDriver,
  buttonName: 'Record payment' | 'Record top-up',
  amountText: string,
): Promise<void> => {
  await app.pressButton(buttonName)
  await app.getField('Amount received').fill(amountText)
  await app.pressButton('Continue')
  await app.confirmDialog(buttonName)
}

/** From an account's screen: finds the vehicle and opens the confirmation that links it. */
export const selectVehicleToLink = async (app: AppDriver, regNumber: string): Promise<void> => {
  await app.selectOption('Vehicles')
  await app.pressButton('Link vehicle')
  await app.searchList(regNumber)
  await app.pressButton(new RegExp(`^${regNumber}`))
}
