import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import { formatAge } from '@/utils/dates'

interface CachedScanBannerProps {
  cachedAt: number
}

/** Marks a vehicle's data as offline and gives its age. */
const CachedScanBanner = ({ cachedAt }: CachedScanBannerProps): ReactNode => {
  const text = t('gate.offlineScan', { age: formatAge(cachedAt, useCurrentTime()) })

  return <Banner tone="warning" icon="cloud-off-outline" text={text} isAnnounced isFullWidth />
}

export default CachedScanBanner
