import type { ReactNode } from 'react'

import type { IconName } from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import type { AuditAction, AuditLogEntry, Entity } from '@/services/generated'
import type { Tone } from '@/theme/colors'

interface Appearance {
  icon: IconName
  tone: Tone
}

const APPEARANCE_BY_ENTITY: Record<Entity, Appearance> = {
  user: { icon: 'account-outline', tone: 'neutral' },
  location: { icon: 'map-marker-outline', tone: 'neutral' },
  tag_batch: { icon: 'qrcode', tone: 'neutral' },
  vehicle: { icon: 'car-outline', tone: 'neutral' },
  gate_entry: { icon: 'boom-gate-up-outline', tone: 'success' },
  fill: { icon: 'gas-station-outline', tone: 'primary' },
  account: { icon: 'wallet-outline', tone: 'info' },
  cash_handover: { icon: 'cash-multiple', tone: 'info' },
}

const APPEARANCE_BY_ACTION: Partial<Record<AuditAction, Appearance>> = {
  'user.disabled': { icon: 'account-off-outline', tone: 'error' },
  'user.deleted': { icon: 'account-remove-outline', tone: 'error' },
  'vehicle.submitted': { icon: 'clock-outline', tone: 'warning' },
  'vehicle.resubmitted': { icon: 'clock-outline', tone: 'warning' },
  'vehicle.approved': { icon: 'check', tone: 'success' },
  'vehicle.reinstated': { icon: 'check', tone: 'success' },
  'vehicle.rejected': { icon: 'close', tone: 'error' },
  'vehicle.suspended': { icon: 'car-off', tone: 'error' },
  'gate_entry.rejected': { icon: 'boom-gate-outline', tone: 'error' },
  'gate_entry.closed': { icon: 'exit-to-app', tone: 'neutral' },
  'fill.voided': { icon: 'cancel', tone: 'error' },
}

interface AuditIconProps {
  entry: AuditLogEntry
}

const AuditIcon = ({ entry }: AuditIconProps): ReactNode => (
  <IconCircle {...(APPEARANCE_BY_ACTION[entry.action] ?? APPEARANCE_BY_ENTITY[entry.entity])} />
)

export default AuditIcon
