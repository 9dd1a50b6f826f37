import * as z from 'zod'

import { t } from '@/lang/i18n'
import type { AccountEntryCreate, AccountKind, AccountSummary } from '@/services/generated'
import { zAccountEntryCreate } from '@/services/generated/zod.gen'
import type { Confirmation } from '@/stores/confirmationStore'
import { buildAmountSchema, buildTextSchema } from '@/utils/fieldSchemas'
import { type Currency, formatMoney, formatSignedMoney } from '@/utils/money'

import { calculateBalanceAfter, getBalanceState } from './accountBalance'

export const DIRECTIONS = ['increase', 'decrease'] as const

export type EntryFormValues = Omit<AccountEntryCreate, 'clientKey'>

interface EntryFormInput {
  direction: (typeof DIRECTIONS)[number]
  amountMinor: string
  note: string
}

/** A `topup` on a credit account is a repayment, which has its own wording. */
export const getEntryAction = (
  kind: EntryFormValues['kind'],
  accountKind: AccountKind,
): 'topup' | 'payment' | 'adjustment' => (kind === 'topup' && accountKind === 'credit' ? 'payment' : kind)

export const buildEntryFormSchema = (
  kind: EntryFormValues['kind'],
  currency: Currency,
): z.ZodType<EntryFormValues, EntryFormInput> =>
  z
    .object({
      direction: z.enum(DIRECTIONS),
      amountMinor: buildAmountSchema(currency),
      note: buildTextSchema(
        zAccountEntryCreate.shape.note.unwrap().unwrap(),
        kind === 'adjustment' ? t('accounts.entry.noteRequired') : undefined,
      ),
    })
    .transform(({ direction, amountMinor, note }) => ({
      kind,
      amountMinor: direction === 'increase' ? amountMinor : -amountMinor,
      note: note || null,
    }))

/** States the parsed amount and the balance that it leads to. */
export const buildEntryConfirmation = (
  values: EntryFormValues,
  account: AccountSummary,
  currency: Currency,
): Confirmation => {
  const action = getEntryAction(values.kind, account.kind)
  const formatChange = action === 'adjustment' ? formatSignedMoney : formatMoney
  const balanceAfterMinor = calculateBalanceAfter(account, values)
  return {
    title: t(`accounts.entry.${action}.confirmTitle`, { amount: formatChange(values.amountMinor, currency) }),
    message: t(`accounts.entry.results.${getBalanceState(account.kind, balanceAfterMinor)}`, {
      name: account.name,
      amount: formatMoney(Math.abs(balanceAfterMinor), currency),
    }),
    confirmLabel: t(`accounts.entry.${action}.title`),
  }
}
