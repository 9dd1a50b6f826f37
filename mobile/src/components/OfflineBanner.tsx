import { isToday } from 'date-fns'
import type { ReactNode } from 'react'

import { t } from '@/lang/i18n'
import { isConnectionError } from '@/services/ApiError'
import { useIsOffline } from '@/stores/connectionStore'
import { formatRecentTime, formatTime } from '@/utils/dates'

import Banner from './Banner'

interface OfflineBannerProps {
  query: { dataUpdatedAt: number; error: Error | null; refetch: () => unknown }
}

/** Gives the age of the data on screen while it cannot be updated. Renders nothing otherwise. */
const OfflineBanner = ({ query: { dataUpdatedAt, error, refetch } }: OfflineBannerProps): ReactNode => {
  const isOffline = useIsOffline() || isConnectionError(error)
  if (dataUpdatedAt === 0 || !(isOffline || error)) {
    return null
  }
  const time = isToday(dataUpdatedAt) ? formatTime(dataUpdatedAt) : formatRecentTime(dataUpdatedAt)

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      text={t(isOffline ? 'common.offlineSince' : 'common.notUpdatedSince', { time })}
      action={{ label: t('common.retry'), onPress: refetch }}
      isAnnounced
      isFullWidth
    />
  )
}

export default OfflineBanner
