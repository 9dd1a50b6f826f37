import { t } from '@/lang/i18n'
import type { ReceiptDetail } from '@/services/generated'
import { formatDateTime } from '@/utils/dates'
import { type Currency, formatMoneyWithCode } from '@/utils/money'

import { buildReceiptSections, type ReceiptField } from './receiptDetails'

/** The line of a 58 mm receipt printer. */
const LINE_LENGTH = 32
const DIVIDER = '-'.repeat(LINE_LENGTH)
/** As many whole words as fit on a line, or else one line's worth of a longer word. */
const LINE_PATTERN = new RegExp(`\\S.{0,${LINE_LENGTH - 1}}(?= |$)|\\S{${LINE_LENGTH}}`, 'gu')

const wrapText = (text: string): string[] => text.replace(/\s+/g, ' ').match(LINE_PATTERN) ?? []

/** A value that does not fit beside its label starts a new line, which keeps an amount in one piece. */
const formatField = ({ label, value }: ReceiptField): string[] => {
  const lines = wrapText(`${label}: ${value}`)
  return lines.length === 1 ? lines : [`${label}:`, ...wrapText(value)]
}

/** The receipt for SMS, chat and receipt printers. Apart from names, it is ASCII. */
export const buildReceiptText = (receipt: ReceiptDetail, currency: Currency): string => {
  const formatAmount = (amountMinor: number): string => formatMoneyWithCode(amountMinor, currency)
  const totalField = { label: t('receipts.fields.total'), value: formatAmount(receipt.amountMinor) }
  const sections = [[totalField], ...buildReceiptSections(receipt, { formatAmount, separator: ', ' })]

  return [
    t(receipt.voidedAt ? 'receipts.voidNotice' : 'receipts.documentTitle'),
    ...wrapText(receipt.locationName),
    receipt.receiptNo,
    formatDateTime(receipt.at, receipt.timeZone),
    ...sections.flatMap((fields) => [DIVIDER, ...fields.flatMap(formatField)]),
  ].join('\n')
}
