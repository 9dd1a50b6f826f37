import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import StatusPill from '@/components/StatusPill'
import AccessCard from '@/components/users/AccessCard'
import IdentityCard from '@/components/users/IdentityCard'
import { useAuditLog } from '@/hooks/useAuditLog'
import { useCurrentUser } from '@/hooks/useSession'
import { useUser } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { getErrorCode } from '@/services/ApiError'

import InvitationCard from './InvitationCard'
import SignInSection from './SignInSection'
import UserActions from './UserActions'
import UserHistory from './UserHistory'
import UserStatusPill from './UserStatusPill'
import { useUserAction } from './useUserAction'

const HISTORY_PAGE_SIZE = 10

const UserDetailScreen = ({ navigation, route }: StackScreenProps<'UserDetail'>): ReactNode => {
  const { userId } = route.params
  const isSelf = useCurrentUser().id === userId
  const userQuery = useUser(userId)
  const historyQuery = useAuditLog({ entityId: userId, limit: HISTORY_PAGE_SIZE })
  const deletion = useUserAction('delete', () => navigation.goBack())

  // The audit log still links to a user who was deleted later.
  if (getErrorCode(userQuery.error) === 'not_found') {
    return (
      <Screen title={t('users.detail.title')}>
        <ScrollContent>
          <Banner tone="info" icon="account-remove-outline" text={t('users.detail.deleted')} />
          <UserHistory query={historyQuery} />
        </ScrollContent>
      </Screen>
    )
  }
  return (
    <Screen title={t('users.detail.title')}>
      <QueryView query={userQuery} errorTitle={t('users.detail.loadError')}>
        {(user) => (
          <ScrollContent
            onRefresh={() => Promise.all([userQuery.refetch(), historyQuery.refetch()])}
            footer={
              <UserActions user={user} isSelf={isSelf} onEdit={() => navigation.navigate('UserForm', { userId })} />
            }
          >
            <IdentityCard user={user}>
              <UserStatusPill status={user.displayStatus} />
              {isSelf && <StatusPill tone="primary" label={t('users.detail.you')} />}
            </IdentityCard>
            {user.status === 'disabled' && (
              <Banner tone="warning" icon="account-off-outline" text={t('users.detail.disabled')} />
            )}
            <InvitationCard user={user} />
            <SectionTitle title={t('users.detail.access')} />
            <AccessCard user={user} />
            <SignInSection user={user} />
            <UserHistory query={historyQuery} />
            {user.canDelete && (
              <Button
                variant="destructiveOutlined"
                size="small"
                icon="trash-can-outline"
                label={t('users.actions.delete.label')}
                isBusy={deletion.isPending}
                onPress={() => deletion.confirmAndSubmit(user)}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

export default UserDetailScreen
