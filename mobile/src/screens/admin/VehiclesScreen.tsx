import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import ChipRow from '@/components/ChipRow'
import FilterChip from '@/components/FilterChip'
import LocationFilterChip from '@/components/LocationFilterChip'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import StateView from '@/components/StateView'
import StatusPill from '@/components/StatusPill'
import VehicleRow from '@/components/vehicles/VehicleRow'
import VehicleStatusPill from '@/components/vehicles/VehicleStatusPill'
import { useSearchText } from '@/hooks/useSearchText'
import { useVehicleCounts, useVehicleList } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { VehicleSummary } from '@/services/generated'
import { zVehicleStatus } from '@/services/generated/zod.gen'
import { formatShortDate } from '@/utils/dates'
import { formatNumber } from '@/utils/quantity'

const STATUS_OPTIONS = zVehicleStatus.options.map((value) => ({ value, label: t(`common.vehicleStatuses.${value}`) }))
const TEST_OPTIONS = (['overdue', 'due_soon', 'valid'] as const).map((value) => ({
  value,
  label: t(`vehicles.cylinderTest.statuses.${value}`),
}))

const formatSubtitle = ({ ownerName, cylinderTestDueOn, cylinderTestStatus }: VehicleSummary): string =>
  cylinderTestDueOn && cylinderTestStatus !== 'valid'
    ? `${t('vehicles.cylinderTest.dueDate', { date: formatShortDate(cylinderTestDueOn) })}\n${ownerName}`
    : ownerName

/** A green "Approved" would misdescribe a vehicle that the gate turns away. */
const renderStatus = ({ status, cylinderTestStatus }: VehicleSummary): ReactNode =>
  status === 'approved' && cylinderTestStatus === 'overdue' ? (
    <StatusPill tone="error" label={t('vehicles.cylinderTest.overduePill')} />
  ) : (
    <VehicleStatusPill status={status} />
  )

const VehiclesScreen = ({ navigation, route: { params } }: HomeScreenProps<'Vehicles'>): ReactNode => {
  const search = useSearchText()
  const [filters, setFilters] = useState(params)
  const [appliedParams, setAppliedParams] = useState(params)
  // The drawer keeps this screen mounted, so a link's filters must replace the earlier search and filters.
  if (params !== appliedParams) {
    setAppliedParams(params)
    setFilters(params)
    search.setText(params?.q ?? '')
  }

  const listFilters = { ...filters, q: search.q }
  const { status, ...countFilters } = listFilters
  const query = useVehicleList(listFilters)
  const countQuery = useVehicleCounts(countFilters)
  const count = countQuery.data?.[status ?? 'total']

  return (
    <Screen
      title={t('common.destinations.vehicles')}
      subtitle={count === undefined ? undefined : t('vehicles.count', { count, formattedCount: formatNumber(count) })}
    >
      <PagedList
        query={query}
        errorTitle={t('vehicles.listError')}
        isFiltered={Object.values(listFilters).some(Boolean)}
        onRefresh={countQuery.refetch}
        toolbar={
          <>
            <SearchField placeholder={t('vehicles.search')} value={search.text} onChangeText={search.setText} />
            <ChipRow>
              <FilterChip
                label={t('vehicles.status')}
                options={STATUS_OPTIONS}
                value={status ?? undefined}
                onChange={(value) => setFilters({ ...filters, status: value })}
              />
              <FilterChip
                label={t('vehicles.cylinderTest.filter')}
                options={TEST_OPTIONS}
                value={filters?.cylinderTestStatus ?? undefined}
                onChange={(cylinderTestStatus) => setFilters({ ...filters, cylinderTestStatus })}
              />
              <LocationFilterChip
                locationId={filters?.locationId ?? undefined}
                onChange={(locationId) => setFilters({ ...filters, locationId })}
              />
            </ChipRow>
          </>
        }
        emptyState={
          <StateView icon="car-outline" title={t('vehicles.emptyTitle')} message={t('vehicles.emptyMessage')}>
            <Button variant="outlined" label={t('vehicles.openTags')} onPress={() => navigation.navigate('Tags')} />
          </StateView>
        }
        renderRow={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            subtitle={formatSubtitle(vehicle)}
            trailing={renderStatus(vehicle)}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  )
}

export default VehiclesScreen
