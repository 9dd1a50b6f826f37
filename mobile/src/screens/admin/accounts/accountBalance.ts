import { t } from '@/lang/i18n'
import type { AccountKind, AccountSummary } from '@/services/generated'
import { type Currency, formatMoney } from '@/utils/money'

export type BalanceState = 'owed' | 'inCredit' | 'held' | 'overdrawn'
type FundsWarning = 'nearLimit' | 'atLimit' | 'low' | 'empty'
type AccountFunds = Pick<AccountSummary, 'kind' | 'availableMinor' | 'needsAttention'>

/** A credit account's balance is the amount owed; an advance account's is the money held. */
export const getBalanceState = (kind: AccountKind, balanceMinor: number): BalanceState => {
  if (kind === 'credit') {
    return balanceMinor < 0 ? 'inCredit' : 'owed'
  }
  return balanceMinor < 0 ? 'overdrawn' : 'held'
}

/** `₦500.00`, or `₦500.00 in credit` for an overpaid credit account. */
export const formatBalance = (
  kind: AccountKind,
  balanceMinor: number,
  currency: Currency,
  format = formatMoney,
): string =>
  getBalanceState(kind, balanceMinor) === 'inCredit'
    ? t('accounts.balance.inCredit', { amount: format(-balanceMinor, currency) })
    : format(balanceMinor, currency)

export const getFundsWarning = ({ kind, availableMinor, needsAttention }: AccountFunds): FundsWarning | null => {
  if (!needsAttention) {
    return null
  }
  if (kind === 'credit') {
    return availableMinor > 0 ? 'nearLimit' : 'atLimit'
  }
  return availableMinor > 0 ? 'low' : 'empty'
}

/** Labels an unsigned balance. A negative balance keeps its own label, because only that conveys the sign. */
export const getBalanceCaption = (account: AccountFunds & Pick<AccountSummary, 'balanceMinor'>): string => {
  const warning = getFundsWarning(account)
  return warning && account.balanceMinor >= 0
    ? t(`accounts.balance.warnings.${warning}`)
    : t(`accounts.balance.labels.${getBalanceState(account.kind, account.balanceMinor)}`)
}

/** A `topup` is sent positive, and on a credit account it reduces the amount owed. */
export const calculateBalanceAfter = (
  account: Pick<AccountSummary, 'kind' | 'balanceMinor'>,
  entry: { kind: 'topup' | 'adjustment'; amountMinor: number },
): number => {
  const isRepayment = entry.kind === 'topup' && account.kind === 'credit'
  return account.balanceMinor + (isRepayment ? -entry.amountMinor : entry.amountMinor)
}

/** Returns the used fraction of the credit limit, from 0 to 1. */
export const calculateCreditUsage = (balanceMinor: number, creditLimitMinor: number): number =>
  balanceMinor > 0 ? balanceMinor / Math.max(balanceMinor, creditLimitMinor) : 0
