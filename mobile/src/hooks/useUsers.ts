import type { ListUsersData, ListUsersResponse } from '@/services/generated'
import * as UserService from '@/services/UserService'

import { type PagedQuery, usePagedQuery } from './usePagedQuery'

export const useUserList = (filters: ListUsersData['query']): PagedQuery<ListUsersResponse> =>
  usePagedQuery({
    queryKey: ['users', 'list', filters],
    fetchPage: (cursor) => UserService.listUsers({ ...filters, cursor }),
  })
