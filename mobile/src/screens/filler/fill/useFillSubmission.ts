import { useState } from 'react'

import { useDevice } from '@/device/DeviceContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useCreateFill } from '@/hooks/useQueue'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { getErrorCode } from '@/services/ApiError'
import type { PaymentType, ReceiptDetail } from '@/services/generated'
import { requestConfirmation } from '@/stores/confirmationStore'
import { calculateAmountMinor, formatMoney } from '@/utils/money'

import type { PricedFillContext } from './useFillContext'

interface FillValues {
  armId: string
  quantityKg: string
  paymentType: PaymentType
}

type FillHandler = (receipt: ReceiptDetail) => void

export interface FillSubmission {
  /** The current context, or the submitted one while `isLocked`, because a refetch may already reflect this fill. */
  context: PricedFillContext
  submitFill: (values: FillValues, onFilled: FillHandler) => Promise<void>
  isPending: boolean
  isUnconfirmed: boolean
  isLocked: boolean
  /** The price differs from the one that the Filler last accepted. */
  hasNewPrice: boolean
  error: Error | null
  clearError: () => void
}

/** Records a fill at most once, and only at a price that the Filler has accepted. */
export const useFillSubmission = (currentContext: PricedFillContext): FillSubmission => {
  const { playHaptics } = useDevice()
  const currency = useCurrency()
  const { submit, isPending: isSending, isUnconfirmed, error, reset } = useCreateFill()
  const priceRefetch = useApiMutation(currentContext.refetchPrice, [])
  const [acceptedContext, setAcceptedContext] = useState(currentContext)
  const isPending = isSending || priceRefetch.isPending
  const isLocked = isPending || isUnconfirmed
  const context = isLocked ? acceptedContext : currentContext

  const confirmNewPrice = (quantityKg: string, oldPriceMinor: number, newPriceMinor: number): Promise<boolean> => {
    const amount = formatMoney(calculateAmountMinor(quantityKg, newPriceMinor), currency)
    return requestConfirmation({
      title: t('fill.priceChange.title', { amount }),
      message: t('fill.priceChange.message', {
        oldPrice: formatMoney(oldPriceMinor, currency),
        newPrice: formatMoney(newPriceMinor, currency),
      }),
      confirmLabel: t('fill.priceChange.confirm', { amount }),
    })
  }

  const submitAtPrice = async (
    values: FillValues,
    onFilled: FillHandler,
    acceptedPriceMinor: number,
    priceMinor: number,
  ): Promise<void> => {
    if (
      priceMinor !== acceptedPriceMinor &&
      !(await confirmNewPrice(values.quantityKg, acceptedPriceMinor, priceMinor))
    ) {
      return
    }

    const handleNewPrice = (newPriceMinor: number | null): void => {
      // A failed refetch yields the old price, and the refusal stays on screen.
      if (newPriceMinor !== null && newPriceMinor !== priceMinor) {
        reset()
        void submitAtPrice(values, onFilled, priceMinor, newPriceMinor)
      }
    }

    const handleError = (submitError: Error): void => {
      void playHaptics('error')
      if (getErrorCode(submitError) === 'price_changed') {
        priceRefetch.submit(undefined, { onSuccess: handleNewPrice })
      }
    }

    setAcceptedContext({ ...context, pricePerKgMinor: priceMinor })
    submit(
      { ...values, gateEntryId: context.item.gateEntry.id, expectedPricePerKgMinor: priceMinor },
      { onSuccess: onFilled, onError: handleError },
    )
  }

  return {
    context,
    submitFill: (values, onFilled) =>
      submitAtPrice(values, onFilled, acceptedContext.pricePerKgMinor, context.pricePerKgMinor),
    isPending,
    isUnconfirmed,
    isLocked,
    hasNewPrice: context.pricePerKgMinor !== acceptedContext.pricePerKgMinor,
    // A refusal does not apply to the vehicle's next gate entry.
    error: context.item.gateEntry.id === acceptedContext.item.gateEntry.id ? error : null,
    clearError: reset,
  }
}
