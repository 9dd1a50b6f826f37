import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import ListRow from '@/components/ListRow'
import DepartureButton from '@/components/station/DepartureButton'
import StatusPill from '@/components/StatusPill'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import { t } from '@/lang/i18n'
import type { GateEntryState, GateEntrySummary } from '@/services/generated'
import type { Tone } from '@/theme/colors'
import { spacing } from '@/theme/layout'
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
  const { id, regNumber } = entry
  const state = entry.state ?? 'rejected'

  return (
    <>
      <ListRow
        title={regNumber}
        subtitle={joinDetails(formatTime(entry.at, entry.timeZone), entry.reason ?? entry.makeModel)}
        leading={<VehiclePhoto vehicle={{ regNumber, type: entry.vehicleType }} photoUrl={entry.photoUrl} />}
        trailing={<StatusPill label={t(`gate.today.states.${state}`)} tone={TONES[state]} />}
      />
      {state === 'open' && (
        // The list recycles rows, and the key keeps a pending request with its own entry.
        <DepartureButton key={id} gateEntryId={id} regNumber={regNumber} style={styles.action} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginRight: spacing.xs },
})

export default GateEntryRow
