import { t } from '@/lang/i18n'
import type { LocationSummary, UserSummary } from '@/services/generated'

export const formatLocationName = ({ name, active }: LocationSummary): string =>
  active ? name : t('users.closedLocation', { name })

export const formatUserLocations = ({ role, locations }: Pick<UserSummary, 'role' | 'locations'>): string =>
  role === 'admin' ? t('users.allLocations') : locations.map(formatLocationName).join(', ')
