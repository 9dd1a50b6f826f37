import { t } from '@/lang/i18n'
import * as GateService from '@/services/GateService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

import { useApiMutation } from './useApiMutation'

interface VehicleDeparture {
  confirmDeparture: (gateEntryId: string, regNumber: string) => Promise<void>
  isPending: boolean
}

/** "Left without filling": asks for confirmation, then closes the open gate entry. */
export const useVehicleDeparture = (onClosed?: () => void): VehicleDeparture => {
  const { submit, isPending } = useApiMutation(GateService.closeGateEntry, ['gate_entry'])

  const confirmDeparture = async (gateEntryId: string, regNumber: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('gate.departure.title', { regNumber }),
      message: t('gate.departure.message'),
      confirmLabel: t('gate.departure.action'),
      cancelLabel: t('gate.departure.cancel'),
      isDestructive: true,
    })
    if (isConfirmed) {
      submit(gateEntryId, {
        onSuccess: () => {
          showToast(t('gate.departure.done', { regNumber }))
          onClosed?.()
        },
      })
    }
  }

  return { confirmDeparture, isPending }
}
