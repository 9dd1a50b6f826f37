import type { ReactNode } from 'react'

import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { UserDisplayStatus } from '@/services/generated'
import type { Tone } from '@/theme/colors'

const TONES: Record<UserDisplayStatus, Tone> = { active: 'success', invited: 'info', disabled: 'neutral' }

interface UserStatusPillProps {
  status: UserDisplayStatus
}

const UserStatusPill = ({ status }: UserStatusPillProps): ReactNode => (
  <StatusPill label={t(`users.statuses.${status}`)} tone={TONES[status]} />
)

export default UserStatusPill
