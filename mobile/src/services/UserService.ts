import * as api from './generated'

export const listUsers = async (query: api.ListUsersData['query']): Promise<api.ListUsersResponse> =>
  (await api.listUsers({ query })).data

export const getUser = async (userId: string): Promise<api.UserDetail> =>
  (await api.getUser({ path: { user_id: userId } })).data

/** Also queues the invitation. */
export const createUser = async (body: api.UserCreate): Promise<api.UserDetail> => (await api.createUser({ body })).data

/** A changed `email` revokes the user's sessions and queues a new invitation. */
export const updateUser = async (userId: string, body: api.UserUpdate): Promise<api.UserDetail> =>
  (await api.updateUser({ path: { user_id: userId }, body })).data

/** Repeats a `createUser` that got no response. A user that it created is returned, not refused as a duplicate. */
export const retryCreateUser = async (body: api.UserCreate): Promise<api.UserDetail> => {
  const { items } = await listUsers({ q: body.email })
  const createdUser = items.find(
    ({ name, email, displayStatus }) => displayStatus === 'invited' && name === body.name && email === body.email,
  )
  return createdUser ? updateUser(createdUser.id, body) : createUser(body)
}

export const deleteUser = async (userId: string): Promise<void> => {
  await api.deleteUser({ path: { user_id: userId } })
}

export const disableUser = async (userId: string): Promise<api.UserDetail> =>
  (await api.disableUser({ path: { user_id: userId } })).data

export const enableUser = async (userId: string): Promise<api.UserDetail> =>
  (await api.enableUser({ path: { user_id: userId } })).data

export const resendInvitation = async (userId: string): Promise<api.UserDetail> =>
  (await api.resendInvitation({ path: { user_id: userId } })).data

export const signOutEverywhere = async (userId: string): Promise<void> => {
  await api.signOutEverywhere({ path: { user_id: userId } })
}
