import type { ReactNode } from 'react'

import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'

interface ActivePillProps {
  isActive: boolean
}

const ActivePill = ({ isActive }: ActivePillProps): ReactNode =>
  isActive ? (
    <StatusPill tone="success" label={t('locations.statuses.active')} />
  ) : (
    <StatusPill tone="neutral" label={t('locations.statuses.inactive')} />
  )

export default ActivePill
