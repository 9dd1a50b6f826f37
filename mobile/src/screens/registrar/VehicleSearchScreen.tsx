import type { ReactNode } from 'react'

import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import StateView from '@/components/StateView'
import VehicleRow from '@/components/vehicles/VehicleRow'
import { useSearchText } from '@/hooks/useSearchText'
import { useVehicleList } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

const VehicleSearchScreen = ({ navigation }: StackScreenProps<'VehicleSearch'>): ReactNode => {
  const search = useSearchText()
  const query = useVehicleList({ q: search.q })

  return (
    <Screen title={t('vehicles.lookup.title')} subtitle={t('vehicles.lookup.subtitle')}>
      <PagedList
        query={query}
        errorTitle={t('vehicles.listError')}
        isFiltered={search.q !== undefined}
        toolbar={<SearchField placeholder={t('vehicles.search')} value={search.text} onChangeText={search.setText} />}
        emptyState={
          <StateView icon="car-outline" title={t('vehicles.emptyTitle')} message={t('vehicles.lookup.emptyMessage')} />
        }
        renderRow={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  )
}

export default VehicleSearchScreen
