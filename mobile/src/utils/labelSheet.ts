import html from 'html-template-tag'
import { toString as renderQrCode } from 'qrcode'

import { lightColors } from '@/theme/colors'

export interface Label {
  payload: string
  shortCode: string
  name: string
  /** A second line under `name`. Only a large label has room for it. */
  description?: string
}

/** The rows leave part of the page height unused, because Android and iOS apply different print margins. */
const LAYOUTS = {
  small: { columnCount: 4, rowCount: 5, heightMm: 50, qrCodeMm: 36, fontSizePt: 9 },
  large: { columnCount: 2, rowCount: 2, heightMm: 125, qrCodeMm: 75, fontSizePt: 14 },
}

type LabelSize = keyof typeof LAYOUTS

const getPageSize = (labelSize: LabelSize): number => LAYOUTS[labelSize].columnCount * LAYOUTS[labelSize].rowCount

export const countLabelPages = (labelCount: number, labelSize: LabelSize): number =>
  Math.ceil(labelCount / getPageSize(labelSize))

const buildStyles = (labelSize: LabelSize): string => {
  const { columnCount, heightMm, qrCodeMm, fontSizePt } = LAYOUTS[labelSize]
  return `
    @page { size: A4; margin: 10mm; }
    body { margin: 0; font: ${fontSizePt}pt/1.25 sans-serif; text-align: center; }
    section { display: grid; grid-template-columns: repeat(${columnCount}, minmax(0, 1fr)); padding: 1px; }
    section + section { page-break-before: always; }
    figure {
      display: flex; flex-direction: column; justify-content: center; box-sizing: border-box;
      height: ${heightMm}mm; margin: -1px 0 0 -1px; padding: 0 2mm; border: 1px dashed ${lightColors.outline};
    }
    svg { flex: none; align-self: center; width: ${qrCodeMm}mm; height: ${qrCodeMm}mm; }
    code { font: bold 1.5em/1.25 Menlo, monospace; }
    p { max-height: 2.5em; margin: 0; overflow: hidden; overflow-wrap: anywhere; }
  `
}

const buildLabel = async ({ payload, shortCode, name, description = '' }: Label): Promise<string> => {
  // A payload is random, so any mask suits it. Scoring all eight makes a large batch several times slower.
  const qrCode = await renderQrCode(payload, { type: 'svg', maskPattern: 2 })
  return html`<figure>
    $${qrCode}
    <code>${shortCode}</code>
    <p><b>${name}</b></p>
    <p>${description}</p>
  </figure>`
}

/** Returns an A4 document of QR labels with cutting lines: 20 small or 4 large labels per page. */
export const buildLabelSheet = async (title: string, labels: Label[], labelSize: LabelSize): Promise<string> => {
  const pageSize = getPageSize(labelSize)
  const figures = await Promise.all(labels.map(buildLabel))
  const pages = Array.from(
    { length: countLabelPages(labels.length, labelSize) },
    (_, index) => html`<section>$${figures.slice(index * pageSize, (index + 1) * pageSize).join('')}</section>`,
  )
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          $${buildStyles(labelSize)}
        </style>
      </head>
      <body>
        $${pages.join('')}
      </body>
    </html>`
}
