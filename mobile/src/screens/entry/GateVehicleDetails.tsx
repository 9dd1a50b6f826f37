import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import DetailRow from '@/components/DetailRow'
import PhotoAndPlate from '@/components/station/PhotoAndPlate'
import { t } from '@/lang/i18n'
import type { ScannedVehicle } from '@/services/generated'
import { formatDate, formatRecentTime } from '@/utils/dates'
import type { GateResult } from '@/utils/gateResults'
import { capitalizeText } from '@/utils/text'

interface GateVehicleDetailsProps {
  vehicle: ScannedVehicle
  result: GateResult
  enteredAt: string | undefined
}

const GateVehicleDetails = ({ vehicle, result, enteredAt }: GateVehicleDetailsProps): ReactNode => {
  const { cylinderTestDueOn, cylinderTestStatus, lastFillAt } = vehicle
  const isStatusInHeading = result !== 'test_overdue' && result !== 'already_inside'
  const formatLocalTime = (instant: string): string => capitalizeText(formatRecentTime(instant, vehicle.timeZone))

  return (
    <PhotoAndPlate vehicle={vehicle}>
      {cylinderTestDueOn !== null && cylinderTestStatus === 'due_soon' && (
        <Banner tone="warning" text={t('gate.testDueSoon', { date: formatDate(cylinderTestDueOn) })} />
      )}
      <DetailRow label={t('gate.details.type')} value={t(`common.vehicleTypes.${vehicle.type}`)} />
      <DetailRow label={t('gate.details.makeModel')} value={vehicle.makeModel} />
      {cylinderTestDueOn !== null && (
        <DetailRow
          label={t('gate.details.testDue')}
          value={formatDate(cylinderTestDueOn)}
          valueColor={cylinderTestStatus === 'overdue' ? 'error' : 'text'}
        />
      )}
      {!isStatusInHeading && (
        <DetailRow label={t('gate.details.registration')} value={t(`common.vehicleStatuses.${vehicle.status}`)} />
      )}
      {enteredAt !== undefined && <DetailRow label={t('gate.details.enteredAt')} value={formatLocalTime(enteredAt)} />}
      <DetailRow
        label={t('gate.details.lastFill')}
        value={lastFillAt ? formatLocalTime(lastFillAt) : t('gate.details.noFill')}
      />
    </PhotoAndPlate>
  )
}

export default GateVehicleDetails
