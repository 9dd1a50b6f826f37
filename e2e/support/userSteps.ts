import { randomUUID } from 'node:crypto'

import * as api from '@/services/generated'

import { type ApiSession, createPasswordSession } from './apiSessions'
import type { AppDriver } from './AppDriver'
import { generateSuffix, type Station } from './Station'

/** The login of the seeded user who has the longest name. */
export const LONGEST_EMAIL = 'oluwadamilare.chukwuemeka.ogunlade-fashakin@example.com'

export const generateEmail = (): string => `user-${randomUUID()}@example.com`

/** Creates a Filler of `station` who has a unique name and has never signed in. */
export const inviteFiller = async ({ admin, location }: Station): Promise<api.UserDetail> => {
  const body: api.UserCreate = {
    name: `Tunde Bakare-${generateSuffix()}`,
    email: generateEmail(),
    role: 'filler',
    locationIds: [location.id],
  }
  return (await api.createUser({ client: admin.client, body })).data
}

export const openUserList = async (app: AppDriver): Promise<void> => {
  await app.openAs('admin')
  await app.openDrawerDestination('Users')
}

export const openUserDetail = async (app: AppDriver, name: string): Promise<void> => {
  await openUserList(app)
  await app.page.getByRole('searchbox').fill(name)
  await app.getText('1 person').waitFor()
  await app.pressButton(new RegExp(`^${name}`))
}

/** Returns a new Filler of `station` who has signed in with `password`. */
export const createFillerWithPassword = async (
  station: Station,
  apiUrl: string,
  password: string,
): Promise<ApiSession> => {
  const { client, user } = await station.createStaff('filler')
  await api.setPassword({ client, body: { newPassword: password } })
  return createPasswordSession(apiUrl, user.email, password)
}
