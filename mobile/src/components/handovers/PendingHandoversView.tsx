import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Skeleton from '@/components/Skeleton'
import { t } from '@/lang/i18n'
import type { PendingHandover } from '@/services/generated'

interface PendingHandoversViewProps {
  query: UseQueryResult<PendingHandover[]>
  /** Omits the failure banner, for a screen that already shows one. */
  isFailureReported?: boolean
  children: (pendingHandovers: PendingHandover[]) => ReactNode
}

/** The loading, error and stale states of the uncounted cash, sized for a part of a screen. */
const PendingHandoversView = ({ query, isFailureReported = false, children }: PendingHandoversViewProps): ReactNode => (
  <>
    {query.isError && !isFailureReported && (
      <Banner
        tone={query.data ? 'warning' : 'error'}
        text={t(query.data ? 'handovers.pendingStale' : 'handovers.pendingError')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    )}
    {query.isPending && <Skeleton rowCount={2} />}
    {query.data && children(query.data)}
  </>
)

export default PendingHandoversView
