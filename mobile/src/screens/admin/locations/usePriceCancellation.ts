import { useApiMutation } from '@/hooks/useApiMutation'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { PriceDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'

/** Returns the function that cancels a scheduled price after a confirmation. */
export const usePriceCancellation = (): ((price: PriceDetail) => Promise<void>) => {
  const currency = useCurrency()
  const { submit } = useApiMutation(LocationService.cancelPrice, ['location'])

  return async (price) => {
    const isConfirmed = await requestConfirmation({
      title: t('locations.price.cancelTitle', { price: formatMoney(price.pricePerKgMinor, currency) }),
      message: t('locations.price.cancelMessage', { time: formatDateTime(price.effectiveFrom, price.timeZone) }),
      confirmLabel: t('locations.price.cancelConfirm'),
      cancelLabel: t('locations.price.cancelKeep'),
      isDestructive: true,
    })
    if (isConfirmed) {
      submit(price.id, { onSuccess: () => showToast(t('locations.price.cancelled')) })
    }
  }
}
