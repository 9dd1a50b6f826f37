import type { ReactNode } from 'react'

import LinkedAuditRow from '@/components/audit/LinkedAuditRow'
import Banner from '@/components/Banner'
import ChartSkeleton from '@/components/charts/ChartSkeleton'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import { useActivityFeed } from '@/hooks/useAuditLog'
import { useSalesReport } from '@/hooks/useReports'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { formatDayHeading, formatTime } from '@/utils/dates'

import ActivitySummary from './ActivitySummary'

const ActivityScreen = (): ReactNode => {
  const { id: locationId, timeZone } = useActiveLocation()
  const sales = useSalesReport({ period: 1, locationId, isPersisted: true })
  const feed = useActivityFeed(locationId)

  return (
    <Screen title={t('common.destinations.activity')} showsLocation>
      <PagedList
        query={feed}
        errorTitle={t('reports.activity.loadError')}
        onRefresh={sales.refetch}
        header={
          <>
            {sales.isError && feed.isSuccess && (
              <Banner
                tone="error"
                text={t('reports.activity.summaryError')}
                action={{ label: t('common.retry'), onPress: sales.refetch }}
              />
            )}
            {sales.isPending && <ChartSkeleton />}
            {sales.data && <ActivitySummary report={sales.data} timeZone={timeZone} />}
          </>
        }
        emptyState={
          <StateView
            icon="history"
            title={t('reports.activity.emptyTitle')}
            message={t('reports.activity.emptyMessage')}
          />
        }
        getSectionTitle={({ at }) => formatDayHeading(at, timeZone)}
        renderRow={(entry) => <LinkedAuditRow entry={entry} caption={formatTime(entry.at, timeZone)} />}
      />
    </Screen>
  )
}

export default ActivityScreen
