import { isAfter } from 'date-fns'

import type { UserDetail } from '@/services/generated'

export type InvitationStatus = 'missing' | 'waiting' | 'sent' | 'retrying' | 'refused'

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
