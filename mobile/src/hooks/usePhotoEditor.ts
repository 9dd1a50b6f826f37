import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { PhotoSource } from '@/device/Device'
import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import { deletePhotoFiles } from '@/services/photoSync'
import { requestConfirmation } from '@/stores/confirmationStore'
import { setPickerDraftId } from '@/stores/draftStore'
import { type FormPhoto, getVisiblePhotos, type PhotoListUpdater, removePhoto } from '@/utils/formPhotos'
import { showToast } from '@/utils/toast'

import { useApiMutation } from './useApiMutation'

export interface PhotoEditor {
  visiblePhotos: FormPhoto[]
  /** True until the picked photo is shrunk and in the list. The form must not be submitted meanwhile. */
  isPicking: boolean
  isCameraDenied: boolean
  addPhoto: (source: PhotoSource) => void
  confirmRemoval: (photo: FormPhoto) => void
}

/** Adds and removes a form's photos. With `draftId`, a photo survives Android terminating the app behind the picker. */
export const usePhotoEditor = (
  photos: FormPhoto[],
  updatePhotos: PhotoListUpdater,
  draftId: string | null = null,
): PhotoEditor => {
  const { photos: photoFiles } = useDevice()
  const [isCameraDenied, setIsCameraDenied] = useState(false)
  const visiblePhotos = getVisiblePhotos(photos)

  const addition = useApiMutation(async (source: PhotoSource) => {
    Keyboard.dismiss()
    await setPickerDraftId(draftId)
    try {
      const result = await photoFiles.pickPhoto(source)
      setIsCameraDenied(result.status === 'denied')
      if (result.status === 'picked') {
        await updatePhotos((current) => [...current, { fileName: result.fileName }])
      }
    } finally {
      await setPickerDraftId(null)
    }
  }, [])

  const removal = useApiMutation(async (photo: FormPhoto) => {
    const isConfirmed = await requestConfirmation({
      title: t('registration.photos.removeTitle', { number: visiblePhotos.indexOf(photo) + 1 }),
      message: t('registration.photos.removeMessage'),
      confirmLabel: t('registration.photos.removeConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await updatePhotos((current) => removePhoto(current, photo))
      deletePhotoFiles(photoFiles, [photo])
    }
  }, [])

  return {
    visiblePhotos,
    isPicking: addition.isPending,
    isCameraDenied,
    addPhoto: (source) =>
      addition.submit(source, { onError: () => showToast(t('registration.photos.pickError'), 'error') }),
    confirmRemoval: removal.submit,
  }
}
