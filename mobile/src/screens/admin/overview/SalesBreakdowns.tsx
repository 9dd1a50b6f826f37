import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import type { SalesReport } from '@/services/generated'
import { joinDetails } from '@/utils/text'

import BreakdownCard from './BreakdownCard'

interface SalesBreakdownsProps {
  report: SalesReport
}

const SalesBreakdowns = ({ report: { byLocation, byArm, byFiller } }: SalesBreakdownsProps): ReactNode => {
  const hasSeveralLocations = byLocation.length > 1

  return (
    <>
      {hasSeveralLocations && (
        <BreakdownCard
          title={t('reports.byLocation')}
          rows={byLocation.map((row) => ({ id: row.locationId, name: row.locationName, totals: row }))}
        />
      )}
      <BreakdownCard
        title={t('reports.byArm')}
        rows={byArm.map((row) => ({
          id: row.armId,
          name: joinDetails(row.dispenserLabel, row.armLabel),
          locationName: hasSeveralLocations ? row.locationName : undefined,
          totals: row,
        }))}
      />
      <BreakdownCard
        title={t('reports.byFiller')}
        rows={byFiller.map((row) => ({ id: row.fillerId, name: row.fillerName, totals: row }))}
      />
    </>
  )
}

export default SalesBreakdowns
