import type { IconName } from '@/components/Icon'
import type { Role } from '@/services/generated'

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-account-outline',
  registrar: 'clipboard-edit-outline',
  incharge: 'clipboard-check-outline',
  entry: 'boom-gate-outline',
  filler: 'gas-station-outline',
}
