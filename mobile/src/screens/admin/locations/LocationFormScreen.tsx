import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useLocation } from '@/hooks/useLocations'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import LocationForm from './LocationForm'

const LocationFormScreen = ({ route }: StackScreenProps<'LocationForm'>): ReactNode => {
  const { locationId } = route.params
  const query = useLocation(locationId)

  return locationId ? (
    <Screen title={t('locations.form.editTitle')}>
      <QueryView query={query} errorTitle={t('locations.detailLoadError')}>
        {(location) => <LocationForm location={location} />}
      </QueryView>
    </Screen>
  ) : (
    <Screen title={t('locations.form.addTitle')}>
      <LocationForm />
    </Screen>
  )
}

export default LocationFormScreen
