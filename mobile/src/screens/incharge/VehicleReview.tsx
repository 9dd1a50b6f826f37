import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import OfflineBanner from '@/components/OfflineBanner'
import QueryPlaceholder from '@/components/QueryPlaceholder'
import ScrollContent from '@/components/ScrollContent'
import VehicleFieldsCard from '@/components/vehicles/VehicleFieldsCard'
import VehicleSummaryCard from '@/components/vehicles/VehicleSummaryCard'
import { useVehicleMutation } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'
import type { VehicleReasonRequest, VehicleVersionRequest } from '@/services/generated'
import * as VehicleService from '@/services/VehicleService'
import { showToast } from '@/utils/toast'

import PreviousReviewCard from './PreviousReviewCard'
import ReviewActions from './ReviewActions'
import { useVehicleSnapshot } from './useVehicleSnapshot'

/** A decision with a `reason` is a rejection. */
type Decision = VehicleVersionRequest | VehicleReasonRequest

interface VehicleReviewProps {
  vehicleId: string
  hasNext: boolean
  isLocked: boolean
  onDone: () => void
}

/** The review of one vehicle. Mount it with `vehicleId` as its `key`. */
const VehicleReview = ({ vehicleId, hasNext, isLocked, onDone }: VehicleReviewProps): ReactNode => {
  const { query, vehicle, isStale, reloadVehicle } = useVehicleSnapshot(vehicleId)
  const { submit, isPending, error, reset } = useVehicleMutation((body: Decision) =>
    'reason' in body ? VehicleService.rejectVehicle(vehicleId, body) : VehicleService.approveVehicle(vehicleId, body),
  )
  const needsReload = isStale || VehicleService.isStaleVersionError(error)

  if (!vehicle) {
    return <QueryPlaceholder query={query} errorTitle={t('review.loadError')} />
  }

  const submitDecision = (decision: Decision): void =>
    submit(decision, {
      onSuccess: ({ status, regNumber }) => {
        showToast(t(status === 'approved' ? 'review.approved' : 'review.rejected', { regNumber }))
        onDone()
      },
      onError: (submitError) => {
        if (!VehicleService.isStaleVersionError(submitError)) {
          showToast(getErrorText(submitError), 'error')
        }
      },
    })

  const footer =
    vehicle.status === 'pending' ? (
      <>
        {needsReload && (
          <Banner
            tone="warning"
            text={t('errors.stale_version')}
            action={{ label: t('common.reload'), onPress: () => void reloadVehicle().then(reset) }}
            isAnnounced
          />
        )}
        <ReviewActions
          regNumber={vehicle.regNumber}
          disabled={isLocked || needsReload}
          isSubmitting={isPending}
          onApprove={() => submitDecision({ version: vehicle.version })}
          onReject={(reason) => submitDecision({ version: vehicle.version, reason })}
        />
      </>
    ) : (
      <Button label={t(hasNext ? 'review.next' : 'common.done')} isBusy={isPending} onPress={onDone} />
    )

  return (
    <>
      <OfflineBanner query={query} />
      <ScrollContent footer={footer}>
        {vehicle.previousReview && <PreviousReviewCard review={vehicle.previousReview} />}
        <VehicleSummaryCard vehicle={vehicle} />
        <VehicleFieldsCard vehicle={vehicle} />
      </ScrollContent>
    </>
  )
}

export default VehicleReview
