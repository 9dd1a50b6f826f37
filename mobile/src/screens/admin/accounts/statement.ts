import { t } from '@/lang/i18n'
import type { AccountKind, AccountStatement, StatementEntry } from '@/services/generated'
import { type DateRange, formatDate } from '@/utils/dates'
import { removeDiacritics } from '@/utils/diacritics'
import { type Currency, formatSignedMoney } from '@/utils/money'

import { formatBalance, getBalanceState } from './accountBalance'

const MAX_FILE_NAME_ACCOUNT_LENGTH = 60

/** `1 Jan 2027 – 31 Jan 2027` */
export const formatStatementRange = ({ startDate, endDate }: DateRange): string =>
  `${formatDate(startDate)} – ${formatDate(endDate)}`

/** `Owed on 31 Jan 2027` */
export const formatClosingLabel = ({ account, closingBalanceMinor, endDate }: AccountStatement): string =>
  t('accounts.statement.closingOn', {
    label: t(`accounts.statement.closingLabels.${getBalanceState(account.kind, closingBalanceMinor)}`),
    date: formatDate(endDate),
  })

/** Keeps only the ASCII letters and digits of `accountName`, which every file system accepts. */
export const buildStatementFileName = (accountName: string, range: DateRange, extension: 'pdf' | 'csv'): string => {
  const nameWords =
    removeDiacritics(accountName)
      .slice(0, MAX_FILE_NAME_ACCOUNT_LENGTH)
      .match(/[a-z\d]+/gi) ?? []
  return `${[t('accounts.statement.fileName'), ...nameWords, range.startDate, range.endDate].join('-')}.${extension}`
}

export const getEntryTitle = ({ kind, fill }: StatementEntry, accountKind: AccountKind): string => {
  if (fill) {
    return kind === 'fill' ? fill.regNumber : t('accounts.ledger.reversal', { regNumber: fill.regNumber })
  }
  return kind === 'topup' ? t(`accounts.ledger.topups.${accountKind}`) : t('accounts.ledger.adjustment')
}

/** Names the receipt that `entry` reverses. Null for any other entry. */
export const getCorrectionText = ({ kind, fill }: StatementEntry): string | null =>
  fill && kind === 'adjustment' ? t('accounts.ledger.corrects', { receiptNo: fill.receiptNo }) : null

/** The lines from the opening to the closing balance. Corrections and adjustments are omitted when zero. */
export const listSummaryLines = (
  statement: AccountStatement,
  currency: Currency,
): { label: string; value: string }[] => {
  const { account, totals, openingBalanceMinor, closingBalanceMinor } = statement
  const optionalChanges = [
    { label: t('accounts.statement.corrections'), amountMinor: totals.correctionsMinor },
    { label: t('accounts.statement.adjustments'), amountMinor: totals.adjustmentsMinor },
  ]
  const changes = [
    { label: t('accounts.statement.fills'), amountMinor: totals.fillsMinor },
    { label: t(`accounts.statement.topups.${account.kind}`), amountMinor: totals.topupsMinor },
    ...optionalChanges.filter(({ amountMinor }) => amountMinor !== 0),
  ]
  return [
    { label: t('accounts.statement.opening'), value: formatBalance(account.kind, openingBalanceMinor, currency) },
    ...changes.map(({ label, amountMinor }) => ({ label, value: formatSignedMoney(amountMinor, currency) })),
    { label: t('accounts.statement.closing'), value: formatBalance(account.kind, closingBalanceMinor, currency) },
  ]
}
