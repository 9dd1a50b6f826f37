import type { ReactNode } from 'react'

import type { IconName } from '@/components/Icon'
import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { VehicleStatus } from '@/services/generated'
import type { Tone } from '@/theme/colors'

const TONES: Record<VehicleStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
}

const ICONS: Record<VehicleStatus, IconName> = {
  pending: 'clock-outline',
  approved: 'check',
  rejected: 'close',
  suspended: 'cancel',
}

interface VehicleStatusPillProps {
  status: VehicleStatus
  hasIcon?: boolean
}

const VehicleStatusPill = ({ status, hasIcon }: VehicleStatusPillProps): ReactNode => (
  <StatusPill
    label={t(`common.vehicleStatuses.${status}`)}
    tone={TONES[status]}
    icon={hasIcon ? ICONS[status] : undefined}
  />
)

export default VehicleStatusPill
