import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useLocation } from '@/hooks/useLocations'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import ArmDetails from './ArmDetails'
import { listArms } from './equipment'

const ArmDetailScreen = ({ route }: StackScreenProps<'ArmDetail'>): ReactNode => {
  const query = useLocation(route.params.locationId)
  const arm = listArms(query.data?.dispensers ?? []).find(({ id }) => id === route.params.armId)

  return (
    <Screen title={arm?.fullLabel ?? t('locations.arm.title')} subtitle={query.data?.name}>
      <QueryView query={query} errorTitle={t('locations.arm.loadError')}>
        {(location) => arm && <ArmDetails location={location} arm={arm} />}
      </QueryView>
    </Screen>
  )
}

export default ArmDetailScreen
