import { type ReactNode, useState } from 'react'

import Banner from '@/components/Banner'
import ChartSkeleton from '@/components/charts/ChartSkeleton'
import ErrorView from '@/components/ErrorView'
import OfflineBanner from '@/components/OfflineBanner'
import OptionSheet from '@/components/OptionSheet'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import { useAttentionReport, useSalesReport, useSetupReport } from '@/hooks/useReports'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ReportPeriod } from '@/utils/reportPeriods'

import AttentionList from './AttentionList'
import PaymentCard from './PaymentCard'
import PeriodChips from './PeriodChips'
import SalesBreakdowns from './SalesBreakdowns'
import SalesCard from './SalesCard'
import SetupChecklist from './SetupChecklist'

const DEFAULT_DAY_COUNT = 7

const OverviewScreen = (): ReactNode => {
  const { locations } = useCurrentUser()
  const [locationId, setLocationId] = useState<string>()
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false)
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_DAY_COUNT)
  const sales = useSalesReport({ period, locationId, isPersisted: !locationId && typeof period === 'number' })
  const attention = useAttentionReport()
  const setup = useSetupReport()
  const queries = [sales, attention, setup]
  const { dataUpdatedAt, error } = queries.find((query) => query.isRefetchError) ?? sales
  const hasFills = Boolean(sales.data?.totals.fillCount)

  const locationOptions = [
    { value: undefined, label: t('reports.allLocations') },
    ...locations.map(({ id, name, active }) => ({
      value: id,
      label: name,
      description: active ? undefined : t('reports.inactiveLocation'),
    })),
  ]
  const hasSeveralLocations = locations.length > 1

  const refetchReports = (): Promise<unknown> => Promise.all(queries.map((query) => query.refetch()))

  const renderReports = (): ReactNode => (
    <>
      <PeriodChips period={period} onChange={setPeriod} />
      {sales.isPending && <ChartSkeleton />}
      {sales.isLoadingError && (
        <ErrorView title={t('reports.loadError')} error={sales.error} onRetry={refetchReports} />
      )}
      {sales.data && <SalesCard report={sales.data} />}
      {sales.data && hasFills && <PaymentCard rows={sales.data.byPaymentType} />}
      {attention.data && (
        <>
          <SectionTitle title={t(locationId ? 'reports.attention.companyTitle' : 'reports.attention.title')} />
          <AttentionList report={attention.data} />
        </>
      )}
      {attention.isLoadingError && sales.data && (
        <Banner
          tone="error"
          text={t('reports.attention.loadError')}
          action={{ label: t('common.retry'), onPress: refetchReports }}
        />
      )}
      {sales.data && hasFills && <SalesBreakdowns report={sales.data} />}
    </>
  )

  return (
    <Screen
      title={t('common.destinations.overview')}
      subtitle={
        hasSeveralLocations ? locationOptions.find(({ value }) => value === locationId)?.label : locations[0]?.name
      }
      onLocationPress={hasSeveralLocations ? () => setIsLocationSheetOpen(true) : undefined}
    >
      <OfflineBanner query={{ dataUpdatedAt, error, refetch: refetchReports }} />
      <ScrollContent onRefresh={refetchReports}>
        {setup.data && <SetupChecklist report={setup.data} />}
        {setup.data?.hasLocation !== false && renderReports()}
      </ScrollContent>
      {isLocationSheetOpen && (
        <OptionSheet
          title={t('common.location')}
          options={locationOptions}
          selectedValue={locationId}
          onSelect={setLocationId}
          onClose={() => setIsLocationSheetOpen(false)}
        />
      )}
    </Screen>
  )
}

export default OverviewScreen
