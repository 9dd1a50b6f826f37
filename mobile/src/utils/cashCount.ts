import * as z from 'zod'

import { t } from '@/lang/i18n'

import { buildAmountSchema, buildTextSchema, reasonSchema } from './fieldSchemas'
import { type Currency, formatMoney } from './money'

interface CashCountInput {
  cashCountedMinor: string
  slipsMinor: string
  note: string
}

export interface CashCount {
  cashCountedMinor: number
  slipsMinor: number
  note: string | null
}

type AmountField = 'cashCountedMinor' | 'slipsMinor'

const DIFFERENCE_TONES = { balanced: 'success', short: 'error', over: 'warning' } as const

interface Difference {
  /** `Balanced`, `₦500.00 short` or `₦500.00 over` */
  text: string
  tone: 'success' | 'error' | 'warning'
}

export const describeDifference = (differenceMinor: number, currency: Currency): Difference => {
  const direction = differenceMinor < 0 ? 'short' : 'over'
  const kind = differenceMinor === 0 ? 'balanced' : direction
  const amount = formatMoney(Math.abs(differenceMinor), currency)
  return { text: t(`handovers.difference.${kind}`, { amount }), tone: DIFFERENCE_TONES[kind] }
}

export const calculateReceivedMinor = (count: Pick<CashCount, AmountField>): number =>
  count.cashCountedMinor + count.slipsMinor

/** The cash may be zero, but must be typed: an empty field is more likely an oversight. */
const buildAmountFields = (currency: Currency): Record<AmountField, z.ZodType<number, string>> => {
  const amountSchema = buildAmountSchema(currency, { isOptional: true })
  return {
    cashCountedMinor: z.string().trim().min(1, t('handovers.count.cashRequired')).pipe(amountSchema),
    slipsMinor: amountSchema,
  }
}

/** Returns the typed cash and slips minus `expectedMinor`, or null while either is invalid. */
export const previewDifferenceMinor = (
  input: Pick<CashCountInput, AmountField>,
  expectedMinor: number,
  currency: Currency,
): number | null => {
  const result = z.object(buildAmountFields(currency)).safeParse(input)
  return result.success ? calculateReceivedMinor(result.data) - expectedMinor : null
}

export const buildCashCountSchema = (expectedMinor: number, currency: Currency): z.ZodType<CashCount, CashCountInput> =>
  z.object({ ...buildAmountFields(currency), note: buildTextSchema(reasonSchema) }).transform((count, context) => {
    const differenceMinor = calculateReceivedMinor(count) - expectedMinor
    if (differenceMinor !== 0 && count.note === '') {
      const difference = describeDifference(differenceMinor, currency).text
      context.addIssue({ code: 'custom', path: ['note'], message: t('handovers.count.noteRequired', { difference }) })
    }
    return { ...count, note: count.note || null }
  })
