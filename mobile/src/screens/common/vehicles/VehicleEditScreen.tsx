import type { ReactNode } from 'react'

import OfflineBanner from '@/components/OfflineBanner'
import QueryPlaceholder from '@/components/QueryPlaceholder'
import Screen from '@/components/Screen'
import { useVehicle } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { joinDetails } from '@/utils/text'

import VehicleEditForm from './edit/VehicleEditForm'

const VehicleEditScreen = ({ route }: StackScreenProps<'VehicleEdit'>): ReactNode => {
  const query = useVehicle(route.params.vehicleId)
  const subtitle = query.data && joinDetails(query.data.regNumber, t(`common.vehicleStatuses.${query.data.status}`))

  return (
    <Screen title={t('registration.edit.title')} subtitle={subtitle}>
      {/* The form keeps the version that it starts with, so it must not start with a cached one. */}
      {query.data && query.isFetchedAfterMount ? (
        <>
          <OfflineBanner query={query} />
          <VehicleEditForm initialVehicle={query.data} />
        </>
      ) : (
        <QueryPlaceholder query={query} errorTitle={t('vehicles.loadError')} />
      )}
    </Screen>
  )
}

export default VehicleEditScreen
