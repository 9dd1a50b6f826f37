import { type ReactNode, useState } from 'react'

import Button from '@/components/Button'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import IconCircle from '@/components/IconCircle'
import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'
import SectionTitle from '@/components/SectionTitle'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import type { UserDetail } from '@/services/generated'
import { formatAge, formatDayHeading, formatRecentTime } from '@/utils/dates'
import { capitalizeText } from '@/utils/text'

import { useUserAction } from './useUserAction'

const COLLAPSED_SESSION_COUNT = 3

interface SignInSectionProps {
  user: UserDetail
}

const SignInSection = ({ user }: SignInSectionProps): ReactNode => {
  const { activeSessions, lastSignInAt } = user
  const now = useCurrentTime()
  const signOut = useUserAction('signOut')
  const [isExpanded, setIsExpanded] = useState(false)
  const sessions = isExpanded ? activeSessions : activeSessions.slice(0, COLLAPSED_SESSION_COUNT)
  const expandAction = { label: t('users.sessions.showAll'), onPress: () => setIsExpanded(true) }

  return (
    <>
      <SectionTitle title={t('users.detail.signIn')} />
      <Card>
        <DetailRow
          label={t('users.detail.lastSignIn')}
          value={lastSignInAt ? capitalizeText(formatRecentTime(lastSignInAt)) : t('users.detail.never')}
        />
        <DetailRow
          label={t('users.detail.password')}
          value={t(user.hasPassword ? 'users.detail.passwordSet' : 'users.detail.passwordNotSet')}
        />
        <DetailRow label={t('users.detail.added')} value={formatDayHeading(user.createdAt)} />
      </Card>
      {sessions.length > 0 && (
        <>
          <SectionTitle
            title={t('users.sessions.title', { count: activeSessions.length })}
            action={sessions.length < activeSessions.length ? expandAction : undefined}
          />
          <RowGroup>
            {sessions.map(({ id, method, createdAt, lastUsedAt }) => (
              <ListRow
                key={id}
                leading={<IconCircle icon="cellphone" tone="neutral" />}
                title={t('users.sessions.lastUsed', { age: formatAge(lastUsedAt, now) })}
                subtitle={t(`users.sessions.${method}`, { time: formatRecentTime(createdAt) })}
              />
            ))}
            <Button
              variant="text"
              size="small"
              icon="logout"
              label={t('users.actions.signOut.label')}
              isBusy={signOut.isPending}
              onPress={() => signOut.confirmAndSubmit(user)}
            />
          </RowGroup>
        </>
      )}
    </>
  )
}

export default SignInSection
