import type { ReactNode } from 'react'

import AuditRow from '@/components/audit/AuditRow'
import PagedRows from '@/components/PagedRows'
import SectionTitle from '@/components/SectionTitle'
import type { PagedQuery } from '@/hooks/usePagedQuery'
import { t } from '@/lang/i18n'
import type { ListAuditLogResponse } from '@/services/generated'

interface UserHistoryProps {
  query: PagedQuery<ListAuditLogResponse>
}

const UserHistory = ({ query }: UserHistoryProps): ReactNode => (
  <>
    <SectionTitle title={t('users.history.title')} />
    <PagedRows
      query={query}
      emptyText={t('users.history.empty')}
      errorText={t('users.history.loadError')}
      renderRow={(entry) => <AuditRow entry={entry} />}
    />
  </>
)

export default UserHistory
