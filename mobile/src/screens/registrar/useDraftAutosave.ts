import { useEffect } from 'react'

import type { VehicleForm } from '@/components/vehicleForm/VehicleForm'
import { updateDraft } from '@/stores/draftStore'

/** Stores the values of `form` in the draft at every change. */
export const useDraftAutosave = (draftId: string, { subscribe }: VehicleForm): void => {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A copy, because the form mutates its values in place.
        callback: ({ values }) => void updateDraft(draftId, () => ({ values: { ...values } })),
      }),
    [draftId, subscribe],
  )
}
