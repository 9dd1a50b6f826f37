import { buildLabelSheet } from '@/utils/labelSheet'

// Metro resolves the package's `browser` entry for the phone.
jest.mock('qrcode', () => jest.requireActual('qrcode/lib/browser'))

const LABEL = { payload: 'VT:0b8f5a52-6c1d-4e0a-9d55-3f2a7c9e1b44', shortCode: '7K4M-92QD', name: 'Fillgate' }

it.each([
  [20, 'small', 1],
  [21, 'small', 2],
  [5, 'large', 2],
] as const)('lays out %i %s labels on %i pages', async (labelCount, labelSize, expectedPageCount) => {
  const labels = Array.from({ length: labelCount }, () => LABEL)

  const sheetHtml = await buildLabelSheet('Labels', labels, labelSize)

  expect(sheetHtml.match(/<section>/g)).toHaveLength(expectedPageCount)
  expect(sheetHtml.match(/<svg /g)).toHaveLength(labelCount)
})

it('escapes markup in the title and the label texts', async () => {
  const text = '<script>'

  const sheetHtml = await buildLabelSheet(text, [{ ...LABEL, name: text, description: text }], 'large')

  expect(sheetHtml).not.toContain(text)
  expect(sheetHtml.match(/&lt;script&gt;/g)).toHaveLength(3)
})
