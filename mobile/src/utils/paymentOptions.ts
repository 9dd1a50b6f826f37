import type { IconName } from '@/components/Icon'
import type { Option } from '@/components/OptionSheet'
import { t } from '@/lang/i18n'
import type { PaymentType, ScannedAccount } from '@/services/generated'

import { type Currency, formatMoney } from './money'

const PAYMENT_TYPES: PaymentType[] = ['cash', 'advance', 'credit']

export const PAYMENT_ICONS: Record<PaymentType, IconName> = {
  cash: 'cash',
  advance: 'wallet-outline',
  credit: 'credit-card-clock-outline',
}

export interface PaymentContext {
  account: ScannedAccount | null
  /** Null while the quantity is empty or invalid. */
  amountMinor: number | null
  currency: Currency
}

/** Returns the choice of `paymentType`. The description of a disabled option is the reason. */
export const buildPaymentOption = (
  paymentType: PaymentType,
  { account, amountMinor, currency }: PaymentContext,
): Required<Option<PaymentType>> => {
  const option = {
    value: paymentType,
    label: t(`common.paymentTypes.${paymentType}`),
    icon: PAYMENT_ICONS[paymentType],
  }
  if (paymentType === 'cash') {
    return { ...option, disabled: false, description: t('fill.payment.cashHint') }
  }
  if (account?.kind !== paymentType) {
    return { ...option, disabled: true, description: t(`fill.payment.${paymentType}.noAccount`) }
  }
  const exceedsFunds = amountMinor !== null && amountMinor > account.availableMinor
  const funds = { name: account.name, amount: formatMoney(account.availableMinor, currency) }
  const description = t(`fill.payment.${paymentType}.${exceedsFunds ? 'shortfall' : 'funds'}`, funds)
  return { ...option, disabled: exceedsFunds, description }
}

export const buildPaymentOptions = (context: PaymentContext): Required<Option<PaymentType>>[] =>
  PAYMENT_TYPES.map((paymentType) => buildPaymentOption(paymentType, context))
