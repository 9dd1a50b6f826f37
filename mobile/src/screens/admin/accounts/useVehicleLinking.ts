import { useState } from 'react'

import { useApiMutation } from '@/hooks/useApiMutation'
import { t } from '@/lang/i18n'
import type { AccountOption, VehicleSummary } from '@/services/generated'
import * as VehicleService from '@/services/VehicleService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

interface VehicleLinking {
  linkVehicle: (vehicle: VehicleSummary) => Promise<void>
  unlinkVehicle: (vehicle: VehicleSummary) => Promise<void>
  /** The vehicle whose change is in flight. */
  pendingVehicleId: string | undefined
}

/** Each change asks for confirmation. Linking a vehicle of another account names that account. */
export const useVehicleLinking = (account: AccountOption): VehicleLinking => {
  const [changedVehicleId, setChangedVehicleId] = useState<string>()
  const { submit, isPending } = useApiMutation(
    ({ id, version, accountId }: VehicleSummary) => VehicleService.updateVehicle(id, { version, accountId }),
    ['vehicle', 'account'],
  )

  const changeAccount = async (vehicle: VehicleSummary, action: 'link' | 'move' | 'unlink'): Promise<void> => {
    // `submit` ignores a second change while one is in flight, so none is offered for confirmation.
    if (isPending) {
      return
    }
    const names = { regNumber: vehicle.regNumber, name: account.name, previousName: vehicle.accountName }
    const isConfirmed = await requestConfirmation({
      title: t(`accounts.vehicles.${action}.title`, names),
      message: t(`accounts.vehicles.${action}.message`, names),
      confirmLabel: t(`accounts.vehicles.${action}.confirm`),
      isDestructive: action === 'unlink',
    })
    if (isConfirmed) {
      setChangedVehicleId(vehicle.id)
      submit(
        { ...vehicle, accountId: action === 'unlink' ? null : account.id },
        { onSuccess: () => showToast(t(`accounts.vehicles.${action}.saved`, names)) },
      )
    }
  }

  return {
    linkVehicle: (vehicle) => changeAccount(vehicle, vehicle.accountId ? 'move' : 'link'),
    unlinkVehicle: (vehicle) => changeAccount(vehicle, 'unlink'),
    pendingVehicleId: isPending ? changedVehicleId : undefined,
  }
}
