import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useLocation } from '@/hooks/useLocations'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { joinDetails } from '@/utils/text'

import LocationDetails from './LocationDetails'

const LocationDetailScreen = ({ navigation, route }: StackScreenProps<'LocationDetail'>): ReactNode => {
  const query = useLocation(route.params.locationId)
  const openForm = (): void => navigation.navigate('LocationForm', route.params)

  return (
    <Screen
      title={query.data?.name ?? t('common.location')}
      subtitle={query.data && joinDetails(query.data.code, query.data.timeZone)}
      action={query.data && { icon: 'pencil-outline', label: t('locations.form.editTitle'), onPress: openForm }}
    >
      <QueryView query={query} errorTitle={t('locations.detailLoadError')}>
        {(location) => <LocationDetails location={location} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  )
}

export default LocationDetailScreen
