import type { ReactNode } from 'react'

import Icon from '@/components/Icon'
import PagedList from '@/components/PagedList'
import SearchField from '@/components/SearchField'
import Spinner from '@/components/Spinner'
import StateView from '@/components/StateView'
import StatusPill from '@/components/StatusPill'
import VehicleRow from '@/components/vehicles/VehicleRow'
import { useSearchText } from '@/hooks/useSearchText'
import { useVehicleList } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { AccountOption, VehicleSummary } from '@/services/generated'

import { useVehicleLinking } from './useVehicleLinking'

const describeOwnership = ({ ownerName, accountName }: VehicleSummary): string =>
  accountName ? t('accounts.vehicles.belongsTo', { name: accountName }) : ownerName

interface VehicleLinkListProps {
  account: AccountOption
}

/** Stays open after a link, so that a whole fleet can be linked from one search. */
const VehicleLinkList = ({ account }: VehicleLinkListProps): ReactNode => {
  const search = useSearchText()
  const query = useVehicleList({ q: search.q })
  const { linkVehicle, pendingVehicleId } = useVehicleLinking(account)

  return (
    <PagedList
      query={query}
      errorTitle={t('accounts.vehicles.loadError')}
      isFiltered={search.q !== undefined}
      toolbar={
        <SearchField placeholder={t('accounts.vehicles.search')} value={search.text} onChangeText={search.setText} />
      }
      emptyState={
        <StateView
          icon="car-outline"
          title={t('accounts.vehicles.noneRegisteredTitle')}
          message={t('accounts.vehicles.noneRegisteredMessage')}
        />
      }
      renderRow={(vehicle) =>
        vehicle.accountId === account.id ? (
          <VehicleRow
            vehicle={vehicle}
            trailing={<StatusPill tone="success" icon="check" label={t('accounts.vehicles.isLinked')} />}
          />
        ) : (
          <VehicleRow
            vehicle={vehicle}
            subtitle={describeOwnership(vehicle)}
            trailing={
              vehicle.id === pendingVehicleId ? (
                <Spinner />
              ) : (
                <Icon name={vehicle.accountId ? 'swap-horizontal' : 'plus-circle-outline'} color="primary" />
              )
            }
            onPress={() => linkVehicle(vehicle)}
          />
        )
      }
    />
  )
}

export default VehicleLinkList
