import html from 'html-template-tag'

import { t } from '@/lang/i18n'
import type { ReceiptDetail } from '@/services/generated'
import { lightColors } from '@/theme/colors'
import { formatDateTime } from '@/utils/dates'
import { type Currency, formatMoneyWithCode } from '@/utils/money'

import { buildReceiptSections, type ReceiptField } from './receiptDetails'

// Black only and at most 80 mm wide, so that it prints on a thermal roll as well as on a sheet.
const STYLES = `
  html { background: ${lightColors.surface}; }
  body { max-width: 80mm; margin: 0 auto; padding: 6mm 3mm; font: 10pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
  header, footer { text-align: center; }
  h1, p, dl, dd { margin: 0; }
  h1 { font-size: 13pt; }
  dl, footer { padding: 3mm 0; border-top: 1px dashed; }
  dl div { display: flex; flex-wrap: wrap; column-gap: 3mm; padding: 0.5mm 0; }
  dd { flex-grow: 1; font-weight: 600; text-align: right; }
  .amount { margin-top: 4mm; font-size: 19pt; font-weight: 700; }
  .number { margin-bottom: 4mm; }
  .notice { margin-bottom: 4mm; padding: 2mm; border: 2px solid; font-size: 12pt; font-weight: 700; }
  .notice ~ .amount { text-decoration: line-through; }
`

const renderField = ({ label, value }: ReceiptField): string =>
  html`<div>
    <dt>${label}</dt>
    <dd dir="auto">${value}</dd>
  </div>`

export const buildReceiptHtml = (receipt: ReceiptDetail, currency: Currency): string => {
  const formatAmount = (amountMinor: number): string => formatMoneyWithCode(amountMinor, currency)
  const sections = buildReceiptSections(receipt, { formatAmount, separator: ' · ' })
  const voidNotice = receipt.voidedAt ? html`<p class="notice">${t('receipts.voidNotice')}</p>` : ''

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${receipt.receiptNo}</title>
        $${`<style>${STYLES}</style>`}
      </head>
      <body>
        <header>
          $${voidNotice}
          <h1 dir="auto">${receipt.locationName}</h1>
          <p>${t('receipts.documentTitle')} · ${formatDateTime(receipt.at, receipt.timeZone)}</p>
          <p class="amount">${formatAmount(receipt.amountMinor)}</p>
          <p class="number">${receipt.receiptNo}</p>
        </header>
        ${sections.map((fields) => html`<dl>${fields.map(renderField)}</dl>`)}
        <footer>${t(receipt.voidedAt ? 'receipts.voidNotice' : 'receipts.thanks')}</footer>
      </body>
    </html>`
}
