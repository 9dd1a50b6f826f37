import type { ReactNode } from 'react'

import ListRow, { type ListRowProps } from '@/components/ListRow'
import type { VehicleSummary } from '@/services/generated'

import VehiclePhoto from './VehiclePhoto'
import VehicleStatusPill from './VehicleStatusPill'

interface VehicleRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'hasChevron' | 'onPress'> {
  vehicle: VehicleSummary
}

/** `subtitle` defaults to the owner's name, and `trailing` to the status pill. */
const VehicleRow = ({ vehicle, ...rowProps }: VehicleRowProps): ReactNode => (
  <ListRow
    title={vehicle.regNumber}
    titleVariant="plate"
    subtitle={vehicle.ownerName}
    leading={<VehiclePhoto vehicle={vehicle} photoUrl={vehicle.photoUrl} />}
    trailing={<VehicleStatusPill status={vehicle.status} />}
    {...rowProps}
  />
)

export default VehicleRow
