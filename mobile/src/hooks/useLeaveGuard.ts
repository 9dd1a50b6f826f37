import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

import { t } from '@/lang/i18n'
import { type Confirmation, requestConfirmation, resolveConfirmation } from '@/stores/confirmationStore'

const DISCARD_CONFIRMATION: Confirmation = {
  title: t('common.discard.title'),
  message: t('common.discard.message'),
  confirmLabel: t('common.discard.confirm'),
  cancelLabel: t('common.discard.cancel'),
  isDestructive: true,
}

/** Asks before the screen closes while `isActive`. Call `disableGuard` before navigating after a save. */
export const useLeaveGuard = (isActive: boolean, confirmation = DISCARD_CONFIRMATION): { disableGuard: () => void } => {
  const navigation = useNavigation()
  const isDisabled = useRef(false)
  const isConfirming = useRef(false)

  // A save that completes while the question is open closes the screen, and the question no longer applies.
  useEffect(
    () => () => {
      if (isConfirming.current) {
        resolveConfirmation(false)
      }
    },
    [],
  )

  usePreventRemove(isActive, ({ data: { action } }) => {
    if (isDisabled.current) {
      navigation.dispatch(action)
      return
    }
    isConfirming.current = true
    void requestConfirmation(confirmation).then((isConfirmed) => {
      isConfirming.current = false
      if (isConfirmed) {
        navigation.dispatch(action)
      }
    })
  })

  return {
    disableGuard: () => {
      isDisabled.current = true
    },
  }
}
