import type { ReactNode } from 'react'

import PagedList from '@/components/PagedList'
import SectionTitle from '@/components/SectionTitle'
import { useHandoverList, usePendingHandovers } from '@/hooks/useHandovers'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { CashHandoverSummary, PendingHandover } from '@/services/generated'

import NoHandoversView from './NoHandoversView'
import PendingHandoversView from './PendingHandoversView'

interface LocationCashListProps {
  renderPending: (pendingHandovers: PendingHandover[]) => ReactNode
  renderRow: (handover: CashHandoverSummary) => ReactNode
}

/** The active location's uncounted cash above its past handovers. The server limits a Filler to their own. */
const LocationCashList = ({ renderPending, renderRow }: LocationCashListProps): ReactNode => {
  const locationId = useActiveLocation().id
  const pendingQuery = usePendingHandovers(locationId)
  const historyQuery = useHandoverList({ locationId }, { isPersisted: true })

  return (
    <PagedList
      query={historyQuery}
      errorTitle={t('handovers.listError')}
      onRefresh={pendingQuery.refetch}
      header={
        <>
          <PendingHandoversView query={pendingQuery} isFailureReported={historyQuery.isError}>
            {renderPending}
          </PendingHandoversView>
          <SectionTitle title={t('handovers.history')} />
        </>
      }
      emptyState={<NoHandoversView />}
      renderRow={renderRow}
    />
  )
}

export default LocationCashList
