import { expect, test } from '../support/screenshotFixtures'

test('tag batches', async ({ app, captureScreen }) => {
  await app.openAs('admin')
  await app.openDrawerDestination('Tags')
  await expect(app.getText('100 tags')).toBeVisible()
  await captureScreen('tags/list')

  await app.pressButton(/^100 tags/)
  await expect(app.getButton('Share PDF')).toBeVisible()
  await captureScreen('tags/batch')

  await app.selectOption('All 100')
  await captureScreen('tags/batch-all')
})

test('new batch', async ({ app, captureScreen }) => {
  await app.page.route(`${app.apiUrl}/tag-batches*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  )
  await app.openAs('admin')
  await app.openDrawerDestination('Tags')
  await expect(app.getText('No tags yet')).toBeVisible()
  await captureScreen('tags/empty')

  await app.pressButton('New batch')
  await captureScreen('tags/new-batch')

  await app.getField('Number of tags').fill('501')
  await app.pressButton('Generate tags')
  await captureScreen('tags/new-batch-error')

  await app.selectOption('500')
  await app.disconnectApi()
  await app.pressButton('Generate tags')
  await expect(app.getText(/may have been made/)).toBeVisible()
  await captureScreen('tags/new-batch-offline')
})

test('batch error and used batch', async ({ app, captureScreen }) => {
  await app.page.route(`${app.apiUrl}/tag-batches/*`, (route) => route.abort())
  await app.openAs('admin')
  await app.openDrawerDestination('Tags')
  await app.pressButton(/^100 tags/)
  await expect(app.getText('Couldn’t load this batch')).toBeVisible()
  await captureScreen('tags/batch-error')

  const json = { tagCount: 100, usedCount: 100, createdAt: new Date(), createdByName: 'Ada Obi', tags: [] }
  await app.page.route(`${app.apiUrl}/tag-batches/*`, (route) => route.fulfill({ json }))
  await app.pressButton('Try again')
  await expect(app.getText('Every tag is used')).toBeVisible()
  await captureScreen('tags/batch-used')
})
