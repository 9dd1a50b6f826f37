import type { AppDriver } from './AppDriver'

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
