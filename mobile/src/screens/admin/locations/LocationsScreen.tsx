import type { ReactNode } from 'react'

import FloatingButton from '@/components/FloatingButton'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import StateView from '@/components/StateView'
import { useLocationList } from '@/hooks/useLocations'
import { useSearchText } from '@/hooks/useSearchText'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'

import LocationRow from './LocationRow'

const LocationsScreen = ({ navigation }: HomeScreenProps<'Locations'>): ReactNode => {
  const search = useSearchText()
  const query = useLocationList({ q: search.q })

  return (
    <Screen title={t('common.destinations.locations')}>
      <PagedList
        query={query}
        errorTitle={t('locations.loadError')}
        isFiltered={search.q !== undefined}
        toolbar={<SearchField placeholder={t('locations.search')} value={search.text} onChangeText={search.setText} />}
        emptyState={
          <StateView
            icon="map-marker-outline"
            title={t('locations.emptyTitle')}
            message={t('locations.emptyMessage')}
          />
        }
        renderRow={(location) => <LocationRow location={location} />}
      />
      <FloatingButton icon="plus" label={t('common.add')} onPress={() => navigation.navigate('LocationForm', {})} />
    </Screen>
  )
}

export default LocationsScreen
