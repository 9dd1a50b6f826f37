import type { ReactNode } from 'react'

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

interface VehicleStatusPillProps {
  status: VehicleStatus
}

const VehicleStatusPill = ({ status }: VehicleStatusPillProps): ReactNode => (
  <StatusPill label={t(`common.vehicleStatuses.${status}`)} tone={TONES[status]} />
)

export default VehicleStatusPill
