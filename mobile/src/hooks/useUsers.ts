import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import type { ListUsersData, ListUsersResponse, UserDetail } from '@/services/generated'
import * as UserService from '@/services/UserService'

import { type ApiMutation, useApiMutation } from './useApiMutation'
import { type PagedQuery, usePagedQuery } from './usePagedQuery'

const INVITATION_REFETCH_INTERVAL_MS = 3000

const getDetailKey = (userId: string): readonly ['users', 'detail', string] => ['users', 'detail', userId]

const isDeliveryPending = (invitation: UserDetail['invitation'] | undefined): boolean =>
  invitation?.state === 'waiting' || (invitation?.state === 'failed' && invitation.willRetry)

export const useUserList = (filters: ListUsersData['query']): PagedQuery<ListUsersResponse> =>
  usePagedQuery({
    queryKey: ['users', 'list', filters],
    fetchPage: (cursor) => UserService.listUsers({ ...filters, cursor }),
  })

export const useUser = (userId: string): UseQueryResult<UserDetail> =>
  useQuery({
    queryKey: getDetailKey(userId),
    queryFn: () => UserService.getUser(userId),
    // Mail delivery publishes no live event.
    refetchInterval: ({ state }) => isDeliveryPending(state.data?.invitation) && INVITATION_REFETCH_INTERVAL_MS,
  })

/** A write to one user. A returned user is cached, so the detail screen shows it without another round trip. */
export const useUserMutation = <Result extends UserDetail | void, Input>(
  sendRequest: (input: Input) => Promise<Result>,
): ApiMutation<Result, Input> => {
  const queryClient = useQueryClient()

  return useApiMutation(
    async (input: Input) => {
      const user = await sendRequest(input)
      if (user) {
        queryClient.setQueryData(getDetailKey(user.id), user)
      }
      return user
    },
    ['user'],
  )
}
