import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Skeleton from '@/components/Skeleton'
import { t } from '@/lang/i18n'
import type { PendingHandover } from '@/services/generated'

interface PendingHandoversViewProps {
  query: UseQueryResult<PendingHandover[]>
  children: (pendingHandovers: PendingHandover[]) => ReactNode
}

/** The loading and error states of the uncounted cash, sized for a part of a screen. */
const PendingHandoversView = ({ query, children }: PendingHandoversViewProps): ReactNode => {
  if (query.data) {
    return children(query.data)
  }
  return query.isError ? (
    <Banner
      tone="error"
      text={t('handovers.pendingError')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  ) : (
    <Skeleton rowCount={2} />
  )
}

export default PendingHandoversView
