import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useDevice } from '@/device/DeviceContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { type Draft, getDraft, listUserDrafts, useDraftStore } from '@/stores/draftStore'
import { preventHyphenBreaks } from '@/utils/lineBreaks'
import { showToast } from '@/utils/toast'
import { normalizeRegNumber } from '@/utils/vehicleText'

export const useDraftList = (): Draft[] => {
  const { id: userId } = useCurrentUser()
  return useDraftStore(useShallow((state) => listUserDrafts(state, userId)))
}

/** Undefined once the draft is submitted or deleted. */
export const useDraft = (draftId: string): Draft | undefined => useDraftStore((state) => getDraft(state, draftId))

/** Returns the function that asks for confirmation and then deletes `draft`. */
export const useDraftDeletion = (draft: Draft, onDeleted?: () => void): (() => void) => {
  const { photos } = useDevice()
  const regNumber = normalizeRegNumber(draft.values.regNumber)

  return useApiMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(regNumber ? 'registration.drafts.deleteTitle' : 'registration.drafts.deleteUnnamedTitle', {
        regNumber: preventHyphenBreaks(regNumber),
      }),
      message: t(draft.vehicleId ? 'registration.drafts.deleteSentMessage' : 'registration.drafts.deleteMessage'),
      confirmLabel: t('registration.drafts.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await DraftService.deleteDraft(draft, photos)
      showToast(t('registration.drafts.deleted'))
      onDeleted?.()
    }
  }, []).submit
}

/** Reopens the draft that the user was adding a photo to when Android terminated the app. */
export const usePickerRecovery = (): void => {
  const navigation = useNavigation()
  const { photos } = useDevice()
  const { id: userId } = useCurrentUser()

  useEffect(() => {
    DraftService.recoverPickerDraft(photos)
      .then((draft) => {
        if (draft?.userId === userId) {
          navigation.navigate('RegistrationForm', { draftId: draft.id })
        }
      })
      .catch(() => showToast(t('registration.photos.pickError'), 'error'))
  }, [navigation, photos, userId])
}
