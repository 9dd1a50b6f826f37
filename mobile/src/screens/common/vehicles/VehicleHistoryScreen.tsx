import type { ReactNode } from 'react'

import AuditRow from '@/components/audit/AuditRow'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import { useVehicleHistory } from '@/hooks/useAuditLog'
import { useVehicle } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { formatDayHeading, formatTime } from '@/utils/dates'

const VehicleHistoryScreen = ({ route }: StackScreenProps<'VehicleHistory'>): ReactNode => {
  const { vehicleId } = route.params
  const vehicle = useVehicle(vehicleId).data
  const query = useVehicleHistory(vehicleId)

  return (
    <Screen title={t('vehicles.history.title')} subtitle={vehicle?.regNumber}>
      <PagedList
        query={query}
        errorTitle={t('vehicles.history.loadError')}
        getSectionTitle={({ at, timeZone }) => formatDayHeading(at, timeZone)}
        renderRow={(entry) => <AuditRow entry={entry} caption={formatTime(entry.at, entry.timeZone)} />}
      />
    </Screen>
  )
}

export default VehicleHistoryScreen
