import type { ReactNode } from 'react'

import AuditRow from '@/components/audit/AuditRow'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import RowGroup from '@/components/RowGroup'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import type { PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'
import type { ListAuditLogResponse } from '@/services/generated'

interface UserHistoryProps {
  query: PagedQuery<ListAuditLogResponse>
}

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
  if (entries.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{t('users.history.empty')}</Text>
      </Card>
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
