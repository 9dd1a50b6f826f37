import { randomUUID } from 'node:crypto'

import * as api from '@/services/generated'

import type { AppDriver } from './AppDriver'
import { generateSuffix, type Station } from './Station'

export const generateEmail = (): string => `user-${randomUUID()}@example.com`

/** Creates a Filler of `station` who has a unique name and has never signed in. */
export const inviteFiller = async ({ admin, location }: Station): Promise<api.UserDetail> => {
  const body: api.UserCreate = {
    name: `Tunde ${generateSuffix()}`,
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
