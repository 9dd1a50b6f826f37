import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import { PNG } from 'pngjs'

import { zTagBatchDetail } from '@/services/generated/zod.gen'

import type { AppDriver } from '../support/AppDriver'
import { expect, test } from '../support/fixtures'

const A4_VIEWPORT = { width: 794, height: 1123 }

const generateTags = async (app: AppDriver, tagCount: number) => {
  await app.openDrawerDestination('Tags')
  await app.pressButton('New batch')
  await app.getField('Number of tags').fill(String(tagCount))
  const [response] = await Promise.all([
    app.page.waitForResponse((candidate) => candidate.status() === 201),
    app.pressButton('Generate tags'),
  ])
  return zTagBatchDetail.parse(await response.json()).tags.map(({ payload, shortCode }) => ({ payload, shortCode }))
}

/** Renders `sheetHtml` and returns the decoded QR payload and the printed short code of each label. */
const readLabels = async (appPage: Page, sheetHtml: Buffer) => {
  const page = await appPage.context().newPage()
  await page.setViewportSize(A4_VIEWPORT)
  await page.setContent(sheetHtml.toString())
  const labels = []
  for (const figure of await page.getByRole('figure').all()) {
    const { data, width, height } = PNG.sync.read(await figure.screenshot())
    const payload = jsQR(new Uint8ClampedArray(data), width, height)?.data
    labels.push({ payload, shortCode: await figure.getByRole('code').innerText() })
  }
  return labels
}

test('every label of a printed batch decodes to its payload', async ({ app }) => {
  await app.openAs('admin')
  const tags = await generateTags(app, 21)

  const sheetHtml = await app.readSharedContent('Print 21 tags')

  expect(await readLabels(app.page, sheetHtml)).toEqual(tags)
})

test('a reprint holds only the unused tags by default', async ({ app, station }) => {
  await app.open(station.admin)
  const [usedTag, ...unusedTags] = await generateTags(app, 3)
  await station.createPendingVehicle({ tagCode: usedTag?.payload })
  await expect(app.getText('1 of 3 used')).toBeVisible()

  const sheetHtml = await app.readSharedContent('Share PDF')

  expect(await readLabels(app.page, sheetHtml)).toEqual(unusedTags)
})
