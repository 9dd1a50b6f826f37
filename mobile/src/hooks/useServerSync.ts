import { useQuery } from '@tanstack/react-query'

import { refreshCurrentUser } from '@/services/SessionService'

/** Keeps the signed-in user's data current for as long as the caller is mounted. */
export const useServerSync = (): void => {
  useQuery({ queryKey: ['currentUser'], queryFn: refreshCurrentUser, notifyOnChangeProps: [] })
}
