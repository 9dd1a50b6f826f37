import type { ReactNode } from 'react'

import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Divider from '@/components/Divider'
import { t } from '@/lang/i18n'
import type { VehicleDetail } from '@/services/generated'
import { formatDate } from '@/utils/dates'
import { formatKilograms } from '@/utils/quantity'

import OwnerPhoneRow from './OwnerPhoneRow'

interface VehicleFieldsCardProps {
  vehicle: VehicleDetail
}

/** The fields that `VehicleSummaryCard` does not show. */
const VehicleFieldsCard = ({ vehicle }: VehicleFieldsCardProps): ReactNode => (
  <Card>
    <DetailRow label={t('vehicles.fields.type')} value={t(`common.vehicleTypes.${vehicle.type}`)} />
    <DetailRow label={t('vehicles.fields.makeModel')} value={vehicle.makeModel} />
    <DetailRow label={t('vehicles.fields.cylinderKg')} value={formatKilograms(vehicle.cylinderKg)} />
    <DetailRow
      label={t('vehicles.fields.cylinderTestDueOn')}
      value={vehicle.cylinderTestDueOn ? formatDate(vehicle.cylinderTestDueOn) : t('vehicles.noTestDate')}
      valueColor={vehicle.cylinderTestStatus === 'overdue' ? 'error' : undefined}
    />
    <DetailRow label={t('vehicles.fields.tag')} value={vehicle.tagShortCode} />
    <DetailRow label={t('common.location')} value={vehicle.locationName} />
    <Divider dashed />
    <DetailRow label={t('vehicles.fields.owner')} value={vehicle.ownerName} />
    <OwnerPhoneRow name={vehicle.ownerName} phone={vehicle.ownerPhone} />
    {vehicle.accountId === null && <DetailRow label={t('vehicles.fields.account')} value={t('vehicles.noAccount')} />}
  </Card>
)

export default VehicleFieldsCard
