/** Zod schemas for form fields. Each takes the typed text and yields the value that the API expects. */
import * as z from 'zod'

import { t } from '@/lang/i18n'

import { type Currency, formatMoney, MAX_AMOUNT_MINOR, parseAmount } from './money'
import { parseKilograms } from './quantity'

/**
 * Trimmed text with the length limit of `apiField`, a field of a generated schema.
 * Without `requiredMessage` the text may be empty.
 */
export const buildTextSchema = (apiField: z.ZodString, requiredMessage?: string): z.ZodString => {
  const maxLength = apiField.maxLength ?? Infinity
  return z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, t('common.validation.tooLong', { count: maxLength }))
}

/** An amount in minor units. An optional amount may be zero, and is zero when empty. */
export const buildAmountSchema = (currency: Currency, { isOptional = false } = {}): z.ZodType<number, string> =>
  z
    .string()
    .transform((text, context) => {
      const result = parseAmount(isOptional && text.trim() === '' ? '0' : text, currency)
      if ('error' in result) {
        const limits = { decimalCount: currency.exponent, maximum: formatMoney(MAX_AMOUNT_MINOR, currency) }
        context.addIssue(t(`common.validation.amount.${result.error}`, limits))
        return z.NEVER
      }
      return result.amountMinor
    })
    .pipe(z.number().min(isOptional ? 0 : 1, t('common.validation.amount.zero')))

/** Kilograms as a decimal string. The caller pipes it into a range check. */
export const kilogramsSchema = z.string().transform((text, context) => {
  const result = parseKilograms(text)
  if ('error' in result) {
    context.addIssue(t(`common.validation.quantity.${result.error}`))
    return z.NEVER
  }
  return result.kilograms
})

export const reasonSchema = buildTextSchema(z.string().max(500), t('common.validation.reasonRequired'))
