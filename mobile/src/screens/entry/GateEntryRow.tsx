import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import Spinner from '@/components/Spinner'
import StatusPill from '@/components/StatusPill'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import { useVehicleDeparture } from '@/hooks/useVehicleDeparture'
import { t } from '@/lang/i18n'
import type { GateEntryState, GateEntrySummary } from '@/services/generated'
import type { Tone } from '@/theme/colors'
import { formatTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const TONES: Record<GateEntryState | 'rejected', Tone> = {
  open: 'info',
  filled: 'success',
  expired: 'neutral',
  rejected: 'error',
}

interface GateEntryRowProps {
  entry: GateEntrySummary
}

const GateEntryRow = ({ entry }: GateEntryRowProps): ReactNode => {
  const { confirmDeparture, isPending } = useVehicleDeparture()
  const { id, regNumber } = entry
  const state = entry.state ?? 'rejected'

  return (
    <ListRow
      title={regNumber}
      titleVariant="plate"
      subtitle={joinDetails(formatTime(entry.at, entry.timeZone), entry.reason ?? entry.makeModel)}
      leading={<VehiclePhoto vehicle={{ regNumber, type: entry.vehicleType }} photoUrl={entry.photoUrl} />}
      trailing={isPending ? <Spinner /> : <StatusPill label={t(`gate.today.states.${state}`)} tone={TONES[state]} />}
      hasChevron={state === 'open'}
      onPress={state === 'open' ? () => confirmDeparture(id, regNumber) : undefined}
    />
  )
}

export default GateEntryRow
