import { type ReactNode, useState } from 'react'
import { useDebounce } from 'use-debounce'

import Screen from '@/components/Screen'
import { usePendingCount, usePendingQueue } from '@/hooks/useReview'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import { findNextReviewId } from './reviewQueue'
import VehicleReview from './VehicleReview'

/** How long the next vehicle ignores decisions, so that the second tap of a double tap cannot approve it. */
const DECISION_LOCK_MS = 800

const ReviewScreen = ({ navigation, route }: StackScreenProps<'Review'>): ReactNode => {
  const { vehicleId } = route.params
  const [unlockedVehicleId] = useDebounce(vehicleId, DECISION_LOCK_MS)
  // The cached queue still lists these until its refetch completes.
  const [reviewedIds, setReviewedIds] = useState<string[]>([])
  const queueIds = usePendingQueue().data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? []
  const { count = 0 } = usePendingCount()
  const position = queueIds.indexOf(vehicleId) + 1
  const nextId = findNextReviewId(queueIds, vehicleId, reviewedIds)

  const openNextVehicle = (): void => {
    if (nextId) {
      setReviewedIds([...reviewedIds, vehicleId])
      navigation.setParams({ vehicleId: nextId })
    } else {
      navigation.goBack()
    }
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={position > 0 && position <= count ? t('review.position', { position, count }) : undefined}
    >
      <VehicleReview
        key={vehicleId}
        vehicleId={vehicleId}
        hasNext={nextId !== undefined}
        isLocked={vehicleId !== unlockedVehicleId}
        onDone={openNextVehicle}
      />
    </Screen>
  )
}

export default ReviewScreen
