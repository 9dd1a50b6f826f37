import { expect, test } from '../support/screenshotFixtures'

test('crash recovery', async ({ app, page, captureScreen }) => {
  const malformedQueue = { items: [{}], pricePerKgMinor: null, todayFillCount: 0 }
  await page.route(`${app.apiUrl}/queue?*`, (route) => route.fulfill({ json: malformedQueue }))
  // The preview reports a crash as an uncaught error, which would fail the `app` fixture.
  await page.addInitScript(() => Object.assign(window, { reportError: console.error }))
  await app.openAs('filler')

  await expect(app.getButton('Back to home')).toBeVisible()
  await captureScreen('common/crash-recovery')
})
