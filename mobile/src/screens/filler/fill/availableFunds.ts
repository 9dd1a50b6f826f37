import { t } from '@/lang/i18n'
import type { ScannedAccount } from '@/services/generated'
import { calculateAffordableKg } from '@/utils/fillQuantity'
import { type Currency, formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'

interface FundsContext {
  pricePerKgMinor: number
  cylinderKg: string
  currency: Currency
}

/** The funds of an account, as money and as kilograms at `pricePerKgMinor`. */
export const formatAvailableFunds = (
  { kind, availableMinor }: ScannedAccount,
  { pricePerKgMinor, cylinderKg, currency }: FundsContext,
): string =>
  t(availableMinor > 0 ? 'fill.payment.availableFunds' : 'fill.payment.noFunds', {
    kind: t(`common.paymentTypes.${kind}`),
    amount: formatMoney(availableMinor, currency),
    quantity: formatKilograms(calculateAffordableKg(availableMinor, pricePerKgMinor, cylinderKg)),
  })
