import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import ReasonSheet from '@/components/ReasonSheet'
import { useVehicleMutation } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import { getErrorText, isConnectionError } from '@/services/ApiError'
import type { VehicleDetail, VehicleReasonRequest, VehicleVersionRequest } from '@/services/generated'
import * as VehicleService from '@/services/VehicleService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { layout } from '@/theme/layout'
import { preventHyphenBreaks } from '@/utils/lineBreaks'
import { showToast } from '@/utils/toast'

const COMMON_REASONS = [
  t('vehicles.suspension.cylinderUnsafe'),
  t('vehicles.suspension.billsUnpaid'),
  t('vehicles.suspension.tagMisused'),
  t('vehicles.suspension.vehicleSold'),
]

interface SuspensionButtonProps {
  vehicle: VehicleDetail
}

/** Suspends an approved vehicle or reinstates a suspended one. Renders nothing for another status. */
const SuspensionButton = ({ vehicle: { id, version, status, regNumber } }: SuspensionButtonProps): ReactNode => {
  // The version that was on screen when the reason sheet opened; null while it is closed.
  const [sheetVersion, setSheetVersion] = useState<number | null>(null)
  const suspension = useVehicleMutation((body: VehicleReasonRequest) => VehicleService.suspendVehicle(id, body))
  const reinstatement = useVehicleMutation((body: VehicleVersionRequest) => VehicleService.reinstateVehicle(id, body))
  if (sheetVersion !== null && status !== 'approved') {
    setSheetVersion(null)
  }

  const suspendVehicle = (body: VehicleReasonRequest): void =>
    suspension.submit(body, {
      onSuccess: () => showToast(t('vehicles.suspension.success', { regNumber })),
      onError: (error) => {
        showToast(getErrorText(error), 'error')
        if (!isConnectionError(error)) {
          setSheetVersion(null)
        }
      },
    })

  const reinstateVehicle = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('vehicles.reinstatement.title', { regNumber: preventHyphenBreaks(regNumber) }),
      message: t('vehicles.reinstatement.message'),
      confirmLabel: t('vehicles.reinstatement.action'),
    })
    if (isConfirmed) {
      reinstatement.submit(
        { version },
        { onSuccess: () => showToast(t('vehicles.reinstatement.success', { regNumber })) },
      )
    }
  }

  return (
    <>
      {status === 'approved' && (
        <Button
          variant="destructiveOutlined"
          size="small"
          icon="cancel"
          label={t('vehicles.suspension.action')}
          onPress={() => setSheetVersion(version)}
          style={layout.fill}
        />
      )}
      {status === 'suspended' && (
        <Button
          variant="allow"
          size="small"
          icon="restore"
          label={t('vehicles.reinstatement.action')}
          isBusy={reinstatement.isPending}
          onPress={reinstateVehicle}
          style={layout.fill}
        />
      )}
      {sheetVersion !== null && (
        <ReasonSheet
          title={t('vehicles.suspension.title', { regNumber: preventHyphenBreaks(regNumber) })}
          subtitle={t('vehicles.suspension.subtitle')}
          commonReasons={COMMON_REASONS}
          submitLabel={t('vehicles.suspension.submit')}
          isSubmitting={suspension.isPending}
          onSubmit={(reason) => suspendVehicle({ version: sheetVersion, reason })}
          onClose={() => setSheetVersion(null)}
        />
      )}
    </>
  )
}

export default SuspensionButton
