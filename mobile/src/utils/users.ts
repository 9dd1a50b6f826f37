import { isAfter } from 'date-fns'

import { t } from '@/lang/i18n'
import type { LocationSummary, UserCreate, UserDetail, UserSummary, UserUpdate } from '@/services/generated'

export type UserValues = Required<UserCreate>

export type InvitationStatus = 'missing' | 'waiting' | 'sent' | 'retrying' | 'refused'

export const formatLocationName = ({ name, active }: LocationSummary): string =>
  active ? name : t('users.closedLocation', { name })

export const formatUserLocations = ({ role, locations }: Pick<UserSummary, 'role' | 'locations'>): string =>
  role === 'admin' ? t('users.allLocations') : locations.map(formatLocationName).join(', ')

/** Returns only the edited fields, so that saving keeps another Admin's concurrent change to the others. */
export const getUserChanges = (initial: UserValues, edited: UserValues): UserUpdate => {
  const hasSameLocations =
    edited.locationIds.length === initial.locationIds.length &&
    edited.locationIds.every((id) => initial.locationIds.includes(id))

  return {
    ...(edited.name !== initial.name && { name: edited.name }),
    ...(edited.email !== initial.email && { email: edited.email }),
    ...(edited.role !== initial.role && { role: edited.role }),
    ...(!hasSameLocations && { locationIds: edited.locationIds }),
  }
}

/** Returns null when no invitation is outstanding: the user is disabled, or has signed in since the last one. */
export const getInvitationStatus = ({ status, lastSignInAt, invitation }: UserDetail): InvitationStatus | null => {
  const isOutstanding = lastSignInAt === null || (invitation !== null && isAfter(invitation.createdAt, lastSignInAt))
  if (status === 'disabled' || !isOutstanding) {
    return null
  }
  if (invitation?.state === 'failed') {
    return invitation.willRetry ? 'retrying' : 'refused'
  }
  return invitation?.state ?? 'missing'
}
