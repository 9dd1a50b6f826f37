import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import Skeleton from '@/components/Skeleton'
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
      <QueryView query={query} errorTitle={t('registration.edit.loadError')}>
        {(vehicle) =>
          // The form keeps the version that it starts with, so it must not start with a cached one.
          query.isFetchedAfterMount ? (
            <VehicleEditForm initialVehicle={vehicle} />
          ) : (
            <ScrollContent>
              <Skeleton />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  )
}

export default VehicleEditScreen
