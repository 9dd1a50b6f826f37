import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { buildEmptyValues, type VehicleFields, type VehicleFormValues } from '@/services/vehicleFormRules'
import { hasChanges } from '@/utils/changes'
import { generateClientKey } from '@/utils/clientKey'
import type { FormPhoto } from '@/utils/formPhotos'

export interface DraftTag {
  /** The payload, or the short code if that was typed offline. */
  code: string
  shortCode: string | null
}

export interface Draft {
  /** Also the `clientKey` of the vehicle, so every attempt completes the same one. */
  id: string
  userId: string
  tag: DraftTag
  values: VehicleFormValues
  photos: FormPhoto[]
  savedAt: number
  /** The fields of each attempt to submit. After lost responses the server may hold any of them. */
  sentFields: VehicleFields[]
  /** Set once a response has confirmed that the vehicle exists. */
  vehicleId: string | null
}

interface DraftState {
  /** The drafts of every user of this phone, newest first. */
  drafts: Draft[]
  /** The draft whose photo picker is open. Android may terminate the app meanwhile. */
  pickerDraftId: string | null
}

export const hasContent = ({ values, photos, sentFields }: Draft): boolean =>
  photos.length > 0 || sentFields.length > 0 || hasChanges(values, buildEmptyValues(values.locationId))

const listRetainedDrafts = ({ drafts, pickerDraftId }: DraftState): Draft[] =>
  drafts.filter((draft) => hasContent(draft) || draft.id === pickerDraftId)

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [], pickerDraftId: null }), {
    name: 'fillgate.drafts',
    // A new version needs a `migrate` function; without one, zustand discards the stored drafts.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({ ...state, drafts: listRetainedDrafts(state) }),
    skipHydration: true,
  }),
)

export const restoreDrafts = async (): Promise<void> => {
  await useDraftStore.persist.rehydrate()
}

/** Separate from the drafts, because each change of their store is another write. */
export const useDraftStorageStore = create(() => ({ hasSaveFailed: false }))

/** Changes the state at once, and resolves after the write. Full storage must not prevent a submission. */
const saveState = async (getNewState: (state: DraftState) => Partial<DraftState>): Promise<void> => {
  if (!useDraftStore.persist.hasHydrated()) {
    throw new Error('the draft store is not hydrated, so a write would overwrite the stored drafts')
  }
  try {
    await useDraftStore.setState(getNewState)
    useDraftStorageStore.setState({ hasSaveFailed: false })
  } catch {
    useDraftStorageStore.setState({ hasSaveFailed: true })
  }
}

export const getDraft = ({ drafts }: DraftState, draftId: string | null): Draft | undefined =>
  drafts.find(({ id }) => id === draftId)

/** Leaves out a draft in which nothing was entered. */
export const listUserDrafts = ({ drafts }: DraftState, userId: string): Draft[] =>
  drafts.filter((draft) => draft.userId === userId && hasContent(draft))

export const findDraftByTag = (userId: string, { code, shortCode }: DraftTag): Draft | undefined =>
  listUserDrafts(useDraftStore.getState(), userId).find(
    ({ tag }) => tag.code === code || (shortCode !== null && tag.shortCode === shortCode),
  )

export const createDraft = async (userId: string, locationId: string, tag: DraftTag): Promise<Draft> => {
  const draft: Draft = {
    id: generateClientKey(),
    userId,
    tag,
    values: buildEmptyValues(locationId),
    photos: [],
    savedAt: Date.now(),
    sentFields: [],
    vehicleId: null,
  }
  await saveState((state) => ({ drafts: [draft, ...listRetainedDrafts(state)] }))
  return draft
}

export const updateDraft = (draftId: string, getDraftChanges: (draft: Draft) => Partial<Draft>): Promise<void> =>
  saveState(({ drafts }) => ({
    drafts: drafts.map((draft) =>
      draft.id === draftId ? { ...draft, ...getDraftChanges(draft), savedAt: Date.now() } : draft,
    ),
  }))

export const removeDraft = (draftId: string): Promise<void> =>
  saveState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }))

export const setPickerDraftId = (pickerDraftId: string | null): Promise<void> => saveState(() => ({ pickerDraftId }))
