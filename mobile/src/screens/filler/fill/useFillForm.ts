import { type UseFormReturn, useWatch } from 'react-hook-form'
import * as z from 'zod'

import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { PaymentType } from '@/services/generated'
import { zPaymentType } from '@/services/generated/zod.gen'
import { buildFillQuantitySchema, calculateMaxQuantityKg } from '@/utils/fillQuantity'
import { calculateAmountMinor } from '@/utils/money'

import type { PricedFillContext } from './useFillContext'

const paymentTypeSchema = zPaymentType.nullable().pipe(z.enum(zPaymentType.options, t('fill.payment.required')))

interface FillFormInput {
  quantityKg: string
  paymentType: PaymentType | null
}

export interface FillFormState {
  form: UseFormReturn<FillFormInput, unknown, FillFormInput & { paymentType: PaymentType }>
  quantityText: string
  paymentType: PaymentType | null
  maxQuantityKg: string
  /** Null while the quantity is empty or invalid. */
  amountMinor: number | null
}

export const useFillForm = ({ item, pricePerKgMinor }: PricedFillContext): FillFormState => {
  const maxQuantityKg = calculateMaxQuantityKg(item.vehicle.cylinderKg)
  const quantitySchema = buildFillQuantitySchema(maxQuantityKg)
  const form = useZodForm(z.object({ quantityKg: quantitySchema, paymentType: paymentTypeSchema }), {
    quantityKg: '',
    // With an account, either default could charge the wrong party.
    paymentType: item.account ? null : 'cash',
  })
  const [quantityText, paymentType] = useWatch({ control: form.control, name: ['quantityKg', 'paymentType'] })
  const quantity = quantitySchema.safeParse(quantityText)
  const amountMinor = quantity.success ? calculateAmountMinor(quantity.data, pricePerKgMinor) : null

  return { form, quantityText, paymentType, maxQuantityKg, amountMinor }
}
