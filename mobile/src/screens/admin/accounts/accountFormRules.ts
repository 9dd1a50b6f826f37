import * as z from 'zod'

import { t } from '@/lang/i18n'
import type { AccountKind, AccountSummary } from '@/services/generated'
import { zAccountCreate } from '@/services/generated/zod.gen'
import type { Confirmation } from '@/stores/confirmationStore'
import { buildAmountSchema, buildTextSchema } from '@/utils/fieldSchemas'
import { type Currency, formatMoney } from '@/utils/money'

export interface AccountFormInput {
  name: string
  kind: AccountKind
  creditLimitMinor: string
  openingBalanceMinor: string
  openingBalanceNote: string
}

export interface AccountFormValues {
  name: string
  kind: AccountKind
  creditLimitMinor: number
  openingBalanceMinor: number
  openingBalanceNote: string | null
}

export const buildAccountFormSchema = (currency: Currency): z.ZodType<AccountFormValues, AccountFormInput> => {
  const amountSchema = buildAmountSchema(currency, { isOptional: true })
  const commonSchema = z.object({
    name: buildTextSchema(zAccountCreate.shape.name, t('accounts.form.nameRequired')),
    openingBalanceMinor: amountSchema,
    openingBalanceNote: buildTextSchema(zAccountCreate.shape.openingBalanceNote.unwrap().unwrap()).transform(
      (note) => note || null,
    ),
  })
  const creditLimitSchema = z.string().trim().min(1, t('accounts.form.creditLimitRequired')).pipe(amountSchema)

  return z
    .discriminatedUnion('kind', [
      commonSchema.extend({ kind: z.literal('credit'), creditLimitMinor: creditLimitSchema }),
      // A limit that was typed before the kind changed is hidden, so it is ignored.
      commonSchema.extend({ kind: z.literal('advance'), creditLimitMinor: z.string().transform(() => 0) }),
    ])
    .refine((values) => values.openingBalanceMinor === 0 || values.openingBalanceNote !== null, {
      path: ['openingBalanceNote'],
      error: t('accounts.form.noteRequired'),
    })
}

/** Returns null when the new account has no amount to confirm. */
export const buildCreateConfirmation = (values: AccountFormValues, currency: Currency): Confirmation | null => {
  if (values.creditLimitMinor === 0 && values.openingBalanceMinor === 0) {
    return null
  }
  return {
    title: t('accounts.form.confirmTitle', { name: values.name }),
    message: t(`accounts.form.confirmMessage.${values.kind}`, {
      limit: formatMoney(values.creditLimitMinor, currency),
      balance: formatMoney(values.openingBalanceMinor, currency),
    }),
    confirmLabel: t('accounts.form.save'),
  }
}

export const buildLimitConfirmation = (
  { name, creditLimitMinor }: AccountFormValues,
  { balanceMinor }: AccountSummary,
  currency: Currency,
): Confirmation => ({
  title: t('accounts.form.limitConfirmTitle', { limit: formatMoney(creditLimitMinor, currency) }),
  message:
    balanceMinor > creditLimitMinor
      ? t('accounts.form.limitReachedMessage', { name, balance: formatMoney(balanceMinor, currency) })
      : t('accounts.form.limitConfirmMessage', { name }),
  confirmLabel: t('accounts.form.save'),
})
