import { getInvitationStatus } from '@/screens/admin/users/invitationStatus'
import type { Invitation, UserDetail } from '@/services/generated'

import { FakeStore } from '../../../../../dev/fake/FakeStore'

const INVITATION: Invitation = { state: 'sent', willRetry: false, createdAt: '2027-01-05T09:00:00Z', sentAt: null }

it.each<[string, Partial<UserDetail>, string | null]>([
  ['a delivered mail', {}, 'sent'],
  ['no mail', { invitation: null }, 'missing'],
  ['a temporary failure', { invitation: { ...INVITATION, state: 'failed', willRetry: true } }, 'retrying'],
  ['a permanent failure', { invitation: { ...INVITATION, state: 'failed' } }, 'refused'],
  ['a sign-in before the mail', { lastSignInAt: '2027-01-04T09:00:00Z' }, 'sent'],
  ['a sign-in after the mail', { lastSignInAt: '2027-01-06T09:00:00Z' }, null],
  ['a disabled user', { status: 'disabled' }, null],
])('derives the invitation status for %s', (_description, values, expectedStatus) => {
  const user = { ...new FakeStore().getUser('filler'), lastSignInAt: null, invitation: INVITATION, ...values }

  expect(getInvitationStatus(user)).toBe(expectedStatus)
})
