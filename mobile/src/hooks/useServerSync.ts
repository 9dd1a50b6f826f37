import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useDevice } from '@/device/DeviceContext'
import { startLiveUpdates } from '@/services/liveUpdates'
import { refreshCurrentUser } from '@/services/SessionService'
import { useConnectionStore, useIsOffline } from '@/stores/connectionStore'
import { useSessionStore } from '@/stores/sessionStore'

/** The first answered probe ends the offline state. */
const OFFLINE_PROBE_INTERVAL_MS = 5000

/** Keeps the signed-in user's data current for as long as the caller is mounted. */
export const useServerSync = (): void => {
  const { apiUrl } = useDevice()
  const queryClient = useQueryClient()
  const token = useSessionStore((session) => session.token)
  const isOffline = useIsOffline()
  const isInBackground = useConnectionStore((connection) => connection.isInBackground)

  useQuery({
    queryKey: ['currentUser'],
    queryFn: refreshCurrentUser,
    refetchInterval: isOffline && OFFLINE_PROBE_INTERVAL_MS,
    notifyOnChangeProps: [],
  })

  useEffect(
    () => (token && !isOffline && !isInBackground ? startLiveUpdates(queryClient, apiUrl, token) : undefined),
    [queryClient, apiUrl, token, isOffline, isInBackground],
  )
}
