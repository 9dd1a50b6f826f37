import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { AttentionReport, SalesReport, SetupReport } from '@/services/generated'
import { PERSISTED_QUERY } from '@/services/queryPersistence'
import * as ReportService from '@/services/ReportService'
import { getBusinessDate, getSeriesRange, type ReportPeriod, resolvePeriod } from '@/utils/reportPeriods'

import { useCurrentTime } from './useCurrentTime'
import { useIsTabSelected } from './useIsTabSelected'
import { useCurrentUser } from './useSession'

interface SalesReportOptions {
  period: ReportPeriod
  /** Undefined for all of the user's locations. */
  locationId: string | undefined
  isPersisted: boolean
}

export const useSalesReport = ({
  period,
  locationId,
  isPersisted,
}: SalesReportOptions): UseQueryResult<SalesReport> => {
  const { locations } = useCurrentUser()
  const timeZones = locations.filter(({ id }) => !locationId || id === locationId).map(({ timeZone }) => timeZone)
  const range = resolvePeriod(period, getBusinessDate(useCurrentTime(), timeZones))

  const query = useQuery({
    // The key holds `period` instead of `range`, so the cached report is still found offline on a later day.
    queryKey: ['reports', 'sales', locationId, period],
    queryFn: () => ReportService.getSalesReport({ ...range, locationId }),
    subscribed: useIsTabSelected(),
    ...(isPersisted && PERSISTED_QUERY),
  })

  const { data, refetch } = query
  const hasDateChanged = data !== undefined && getSeriesRange(data.series).endDate !== range.endDate
  useEffect(() => {
    if (hasDateChanged) {
      void refetch()
    }
  }, [hasDateChanged, refetch])

  return query
}

export const useAttentionReport = (): UseQueryResult<AttentionReport> =>
  useQuery({
    queryKey: ['reports', 'attention'],
    queryFn: ReportService.getAttentionReport,
    subscribed: useIsTabSelected(),
    ...PERSISTED_QUERY,
  })

export const useSetupReport = (): UseQueryResult<SetupReport> =>
  useQuery({
    queryKey: ['setupReport'],
    queryFn: ReportService.getSetupReport,
    subscribed: useIsTabSelected(),
    ...PERSISTED_QUERY,
  })
