import BigNumber from 'bignumber.js'
import * as z from 'zod'

import type { Option } from '@/components/OptionSheet'
import { t } from '@/lang/i18n'
import type { CorrectionOptions, PaymentType, ReceiptDetail, ScannedAccount } from '@/services/generated'
import type { Confirmation } from '@/stores/confirmationStore'
import { buildAmountSchema, reasonSchema } from '@/utils/fieldSchemas'
import { buildFillQuantitySchema } from '@/utils/fillQuantity'
import { calculateAmountMinor, type Currency, formatMoney } from '@/utils/money'
import { buildPaymentOption } from '@/utils/paymentOptions'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

export type CorrectionMode = 'replace' | 'void'

export interface CorrectionInput {
  mode: CorrectionMode
  quantityKg: string
  pricePerKgMinor: string
  paymentType: PaymentType
  reason: string
}

interface Replacement {
  quantityKg: string
  pricePerKgMinor: number
  paymentType: PaymentType
}

export interface Correction {
  reason: string
  replacement: Replacement | null
}

export interface CorrectionContext {
  receipt: ReceiptDetail
  options: CorrectionOptions
  currency: Currency
}

export const getCorrectionAccount = (options: CorrectionOptions): ScannedAccount | null => {
  const { accountKind: kind, accountName: name, availableMinor } = options
  return kind === null || name === null || availableMinor === null ? null : { kind, name, availableMinor }
}

/** Rewords a payment option for a fill that has already happened. A disabled option keeps its reason. */
export const describePastPayment = (
  option: Required<Option<PaymentType>>,
  { accountName }: CorrectionOptions,
): string => {
  if (option.disabled) {
    return option.description
  }
  return option.value === 'cash'
    ? t('receipts.correction.paidInCash')
    : t('receipts.correction.paidByAccount', { name: accountName })
}

/** Returns the amount of the typed quantity and price, or null while either is invalid. */
export const previewAmountMinor = (
  input: Pick<CorrectionInput, 'quantityKg' | 'pricePerKgMinor'>,
  { options, currency }: CorrectionContext,
): number | null => {
  const quantity = buildFillQuantitySchema(options.maxQuantityKg).safeParse(input.quantityKg)
  const price = buildAmountSchema(currency).safeParse(input.pricePerKgMinor)
  return quantity.success && price.success ? calculateAmountMinor(quantity.data, price.data) : null
}

export const buildCorrectionSchema = (context: CorrectionContext): z.ZodType<Correction, CorrectionInput> => {
  const { receipt, options, currency } = context
  const isChanged = ({ quantityKg, pricePerKgMinor, paymentType }: Replacement): boolean =>
    !new BigNumber(quantityKg).isEqualTo(receipt.quantityKg) ||
    pricePerKgMinor !== receipt.pricePerKgMinor ||
    paymentType !== receipt.paymentType
  const isPayable = ({ quantityKg, pricePerKgMinor, paymentType }: Replacement): boolean => {
    const amountMinor = calculateAmountMinor(quantityKg, pricePerKgMinor)
    return !buildPaymentOption(paymentType, { account: getCorrectionAccount(options), amountMinor, currency }).disabled
  }

  const voidSchema = z
    .object({ mode: z.literal('void'), reason: reasonSchema })
    .transform(({ reason }): Correction => ({ reason, replacement: null }))
  const replacementSchema = z
    .object({
      mode: z.literal('replace'),
      quantityKg: buildFillQuantitySchema(options.maxQuantityKg),
      pricePerKgMinor: buildAmountSchema(currency),
      paymentType: z.custom<PaymentType>(),
      reason: reasonSchema,
    })
    .refine(isChanged, { path: ['quantityKg'], error: t('receipts.correction.unchanged') })
    .refine(isPayable, { path: ['quantityKg'], error: t('receipts.correction.exceedsFunds') })
    .transform(({ mode, reason, ...replacement }): Correction => ({ reason, replacement }))

  // The form keeps the replacement's fields in both modes, so that switching back loses nothing.
  return z.preprocess((input: CorrectionInput) => input, z.discriminatedUnion('mode', [voidSchema, replacementSchema]))
}

export const buildCorrectionConfirmation = (
  { replacement }: Correction,
  { receipt, currency }: CorrectionContext,
): Confirmation => {
  const { receiptNo, regNumber } = receipt
  const question = { title: t('receipts.correction.confirmTitle'), isDestructive: true }
  if (!replacement) {
    const amount = formatMoney(receipt.amountMinor, currency)
    const message = t('receipts.correction.confirmVoid', { receiptNo, regNumber, amount })
    return { ...question, message, confirmLabel: t('receipts.correction.modes.void.submit') }
  }
  const details = joinDetails(
    formatKilograms(replacement.quantityKg),
    formatMoney(calculateAmountMinor(replacement.quantityKg, replacement.pricePerKgMinor), currency),
    t(`common.paymentTypes.${replacement.paymentType}`),
  )
  const message = t('receipts.correction.confirmReplacement', { receiptNo, regNumber, details })
  return { ...question, message, confirmLabel: t('receipts.correction.modes.replace.submit') }
}
