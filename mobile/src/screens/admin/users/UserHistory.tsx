import type { ReactNode } from 'react'

import AuditRow from '@/components/audit/AuditRow'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import RowGroup from '@/components/RowGroup'
import Skeleton from '@/components/Skeleton'
import type { PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'
import type { ListAuditLogResponse } from '@/services/generated'

interface UserHistoryProps {
  query: PagedQuery<ListAuditLogResponse>
}

/** Has no empty state, because the first entry is the user's creation. */
const UserHistory = ({ query }: UserHistoryProps): ReactNode => {
  const entries = query.data?.pages.flatMap((page) => page.items)

  if (entries === undefined) {
    return query.isError ? (
      <Banner
        tone="error"
        text={t('users.history.loadError')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    ) : (
      <Skeleton rowCount={2} />
    )
  }
  return (
    <RowGroup>
      {entries.map((entry) => (
        <AuditRow key={entry.id} entry={entry} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t('common.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </RowGroup>
  )
}

export default UserHistory
