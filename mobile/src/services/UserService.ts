import * as api from './generated'

export const listUsers = async (query: api.ListUsersData['query']): Promise<api.ListUsersResponse> =>
  (await api.listUsers({ query })).data
