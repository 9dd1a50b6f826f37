import type { ReactNode } from 'react'

import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SectionTitle from '@/components/SectionTitle'
import StateView from '@/components/StateView'
import VehicleRow from '@/components/vehicles/VehicleRow'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { usePendingCount, usePendingQueue } from '@/hooks/useReview'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { VehicleSummary } from '@/services/generated'
import { formatAge } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const PendingScreen = ({ navigation }: HomeScreenProps<'Pending'>): ReactNode => {
  const query = usePendingQueue()
  const { count, refetch: refetchCount } = usePendingCount()
  const now = useCurrentTime()
  const hasSeveralLocations = useCurrentUser().locations.length > 1
  const countKey = hasSeveralLocations ? 'review.queue.countAcrossLocations' : 'review.queue.count'

  const formatSubtitle = ({ locationName, type, submittedAt }: VehicleSummary): string => {
    const details = joinDetails(t(`common.vehicleTypes.${type}`), formatAge(submittedAt, now))
    return hasSeveralLocations ? `${details}\n${locationName}` : details
  }

  return (
    <Screen title={t('common.destinations.pending')} showsLocation>
      <PagedList
        query={query}
        errorTitle={t('review.queue.loadError')}
        onRefresh={refetchCount}
        header={count ? <SectionTitle title={joinDetails(t(countKey, { count }), t('review.queue.order'))} /> : null}
        emptyState={
          <StateView
            icon="check-all"
            tone="success"
            title={t('review.queue.emptyTitle')}
            message={t('review.queue.emptyMessage')}
          />
        }
        renderRow={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            subtitle={formatSubtitle(vehicle)}
            trailing={null}
            hasChevron
            onPress={() => navigation.navigate('Review', { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  )
}

export default PendingScreen
