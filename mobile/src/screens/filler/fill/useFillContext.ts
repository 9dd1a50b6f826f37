import { useState } from 'react'

import { useQueue } from '@/hooks/useQueue'
import { useActiveLocation } from '@/hooks/useSession'
import type { StackParamList } from '@/navigation/routes'
import type { QueueItem } from '@/services/generated'

export interface FillContext {
  item: QueueItem
  pricePerKgMinor: number | null
  /** False once the vehicle has left the queue. `item` then keeps its last known values. */
  isQueued: boolean
  fetchedAt: number
  /** Refetches the queue and resolves with its price. */
  refetchPrice: () => Promise<number | null>
}

export interface PricedFillContext extends FillContext {
  pricePerKgMinor: number
}

/** The vehicle, funds and price of a fill: the values in `initial`, until the queue has newer ones. */
export const useFillContext = (initial: StackParamList['Fill']): FillContext => {
  const { data, dataUpdatedAt, refetch } = useQueue(useActiveLocation().id)
  const [initialFetchedAt] = useState(() => initial.cachedAt ?? Date.now())
  const [item, setItem] = useState(initial.item)

  const queue = dataUpdatedAt >= initialFetchedAt ? data : undefined
  // Matching by vehicle lets a form continue with a new gate entry after its own was closed.
  const queuedItem = queue?.items.find(({ vehicle }) => vehicle.id === item.vehicle.id)
  if (queuedItem && queuedItem !== item) {
    setItem(queuedItem)
  }

  return {
    item,
    pricePerKgMinor: (queue ?? initial).pricePerKgMinor,
    isQueued: queue === undefined || queuedItem !== undefined,
    fetchedAt: Math.max(dataUpdatedAt, initialFetchedAt),
    refetchPrice: async () => (await refetch()).data?.pricePerKgMinor ?? null,
  }
}
