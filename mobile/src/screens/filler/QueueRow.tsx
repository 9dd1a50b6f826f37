import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import StatusPill from '@/components/StatusPill'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import VehicleStatusPill from '@/components/vehicles/VehicleStatusPill'
import { t } from '@/lang/i18n'
import type { QueueItem } from '@/services/generated'
import { formatWaitDuration } from '@/utils/queueTimes'
import { joinDetails } from '@/utils/text'

interface QueueRowProps {
  item: QueueItem
  now: number
  onPress: () => void
}

const QueueRow = ({ item: { vehicle, account, gateEntry }, now, onPress }: QueueRowProps): ReactNode => (
  <ListRow
    title={vehicle.regNumber}
    titleVariant="plate"
    subtitle={joinDetails(vehicle.makeModel, formatWaitDuration(gateEntry.at, now))}
    leading={<VehiclePhoto vehicle={vehicle} photoUrl={vehicle.photoUrl} />}
    trailing={
      vehicle.status === 'suspended' ? (
        <VehicleStatusPill status={vehicle.status} />
      ) : (
        <StatusPill label={t(`common.paymentTypes.${account?.kind ?? 'cash'}`)} tone={account ? 'info' : 'neutral'} />
      )
    }
    onPress={onPress}
  />
)

export default QueueRow
