import html from 'html-template-tag'

import { t } from '@/lang/i18n'
import type { AccountKind, AccountStatement, StatementEntry } from '@/services/generated'
import { lightColors } from '@/theme/colors'
import { formatDate, formatTime } from '@/utils/dates'
import { type Currency, formatAmount, formatMoney } from '@/utils/money'
import { formatKilograms, formatNumber } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

import { formatBalance } from './accountBalance'
import {
  formatClosingLabel,
  formatStatementRange,
  getCorrectionText,
  getEntryTitle,
  listSummaryLines,
} from './statement'

const COLUMNS = ['date', 'details', 'kg', 'price', 'amount', 'balance'] as const

const STYLE_ELEMENT = `<style>
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { background: ${lightColors.surface}; }
  body { font: 9.5pt/1.4 -apple-system, Roboto, sans-serif; color: ${lightColors.text}; font-variant-numeric: tabular-nums; }
  header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 8pt; font-size: 12pt; border-bottom: 3pt solid ${lightColors.brand}; }
  header strong { font-size: 17pt; }
  h1 { margin-top: 16pt; font-size: 20pt; line-height: 1.25; overflow-wrap: anywhere; }
  p, small, dt, th { color: ${lightColors.textMuted}; }
  small { display: block; font-size: 8pt; }
  .summary { display: flex; gap: 20pt; margin: 14pt 0 18pt; }
  .summary > * { flex: 1; }
  .closing { display: grid; align-content: center; padding: 12pt 16pt; border-radius: 8pt; background: ${lightColors.primaryContainer}; }
  .closing strong { font-size: 22pt; }
  dl div { display: flex; justify-content: space-between; padding: 2.5pt 0; }
  dl div:last-child { margin-top: 2pt; border-top: 1pt solid; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th { font-size: 8.5pt; background: ${lightColors.background}; }
  th, td { padding: 5pt 7pt; text-align: right; vertical-align: top; white-space: nowrap; border-bottom: 0.5pt solid ${lightColors.border}; }
  tr > :nth-child(-n + 2) { text-align: left; }
  tr > :nth-child(2) { width: 100%; white-space: normal; overflow-wrap: anywhere; }
  .empty { padding: 24pt; text-align: center; }
  footer { margin-top: 12pt; }
</style>`

const buildEntryRow = (entry: StatementEntry, accountKind: AccountKind, currency: Currency): string => {
  const { fill } = entry
  const quantitySign = entry.kind === 'fill' ? '' : '-'
  return html`<tr>
    <td>${formatDate(entry.businessDate)}<small>${formatTime(entry.createdAt, entry.timeZone)}</small></td>
    <td>
      <strong>${getEntryTitle(entry, accountKind)}</strong>
      <small>${joinDetails(getCorrectionText(entry) ?? fill?.receiptNo, fill?.locationName, entry.note)}</small>
    </td>
    <td>${fill ? quantitySign + formatNumber(fill.quantityKg) : ''}</td>
    <td>${fill ? formatAmount(fill.pricePerKgMinor, currency) : ''}</td>
    <td><strong>${formatAmount(entry.amountMinor, currency)}</strong></td>
    <td>${formatBalance(accountKind, entry.balanceAfterMinor, currency, formatAmount)}</td>
  </tr>`
}

const buildEntryTable = ({ account, entries }: AccountStatement, currency: Currency): string =>
  entries.length === 0
    ? html`<p class="empty">${t('accounts.statement.emptyTitle')}</p>`
    : html`<table>
        <thead>
          <tr>
            ${COLUMNS.map((column) => html`<th>${t(`accounts.statement.columns.${column}`)}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${entries.map((entry) => buildEntryRow(entry, account.kind, currency))}
        </tbody>
      </table>`

const buildSummary = (statement: AccountStatement, currency: Currency): string =>
  html`<section class="summary">
    <div class="closing">
      <p>${formatClosingLabel(statement)}</p>
      <strong>${formatMoney(Math.abs(statement.closingBalanceMinor), currency)}</strong>
      <p>${t('accounts.statement.quantity')}: ${formatKilograms(statement.totals.quantityKg)}</p>
    </div>
    <dl>
      ${listSummaryLines(statement, currency).map(
        ({ label, value }) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`

/** An A4 document. `html` escapes each string value, and inserts an array as markup. */
export const buildStatementHtml = (statement: AccountStatement, currency: Currency): string =>
  html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${joinDetails(t('accounts.statement.documentTitle'), statement.account.name)}</title>
        ${[STYLE_ELEMENT]}
      </head>
      <body>
        <header><strong>${t('common.appName')}</strong>${t('accounts.statement.documentTitle')}</header>
        <h1>${statement.account.name}</h1>
        <p>${joinDetails(t(`accounts.kinds.${statement.account.kind}`), formatStatementRange(statement))}</p>
        ${[buildSummary(statement, currency), buildEntryTable(statement, currency)]}
        <footer><small>${t('accounts.statement.footnote', { currency: currency.code })}</small></footer>
      </body>
    </html>`
