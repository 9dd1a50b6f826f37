import type { AppDriver } from './AppDriver'

/** Sets the Dates chip of the screen in front. Both dates are `YYYY-MM-DD`. */
export const selectDateRange = async (app: AppDriver, startDate: string, endDate: string): Promise<void> => {
  await app.pressButton('Dates')
  await app.pressButton(/^From/)
  await app.answerPicker(startDate)
  await app.pressButton(/^To:/)
  await app.answerPicker(endDate)
  await app.pressButton('Apply')
}
