import { useEffect, useState } from 'react'

import type { VehicleForm } from '@/components/vehicleForm/VehicleForm'
import { updateDraft } from '@/stores/draftStore'

/** Stores the values of `form` in the draft at every change. */
export const useDraftAutosave = (draftId: string, { subscribe }: VehicleForm): { hasSaveFailed: boolean } => {
  const [hasSaveFailed, setHasSaveFailed] = useState(false)

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // A copy, because the form mutates its values in place.
          updateDraft(draftId, () => ({ values: { ...values } })).then(
            () => setHasSaveFailed(false),
            () => setHasSaveFailed(true),
          )
        },
      }),
    [draftId, subscribe],
  )

  return { hasSaveFailed }
}
