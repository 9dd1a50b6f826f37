import type { ReactNode } from 'react'
import { View } from 'react-native'

import Button from '@/components/Button'
import Card from '@/components/Card'
import type { IconName } from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import Text from '@/components/Text'
import { useUserMutation } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
import type { UserDetail } from '@/services/generated'
import * as UserService from '@/services/UserService'
import type { Tone } from '@/theme/colors'
import { layout } from '@/theme/layout'
import { formatRecentTime } from '@/utils/dates'
import { showToast } from '@/utils/toast'

import { getInvitationStatus, type InvitationStatus } from './invitationStatus'

const APPEARANCES: Record<InvitationStatus, { icon: IconName; tone: Tone }> = {
  missing: { icon: 'email-off-outline', tone: 'neutral' },
  waiting: { icon: 'email-sync-outline', tone: 'warning' },
  sent: { icon: 'email-check-outline', tone: 'success' },
  retrying: { icon: 'email-alert-outline', tone: 'error' },
  refused: { icon: 'email-remove-outline', tone: 'error' },
}

interface InvitationCardProps {
  user: UserDetail
}

/** The delivery state of an outstanding invitation. Renders nothing without one. */
const InvitationCard = ({ user }: InvitationCardProps): ReactNode => {
  const { submit, isPending } = useUserMutation(UserService.resendInvitation)
  const status = getInvitationStatus(user)
  const sentAt = user.invitation?.sentAt

  const resendInvitation = (): void =>
    submit(user.id, { onSuccess: ({ email }) => showToast(t('users.invitation.queued', { email })) })

  return (
    status && (
      <Card style={layout.stack}>
        <View style={layout.row}>
          <IconCircle {...APPEARANCES[status]} />
          <View style={layout.fill}>
            <Text variant="strong">{t(`users.invitation.${status}.title`)}</Text>
            <Text variant="secondary" color="textMuted">
              {t(`users.invitation.${status}.message`, { time: sentAt && formatRecentTime(sentAt) })}
            </Text>
          </View>
        </View>
        <Button
          variant="outlined"
          size="small"
          label={t(status === 'missing' ? 'users.invitation.send' : 'users.invitation.resend')}
          isBusy={isPending}
          onPress={resendInvitation}
        />
      </Card>
    )
  )
}

export default InvitationCard
