import { useUserMutation } from '@/hooks/useUsers'
import { t } from '@/lang/i18n'
import type { UserDetail, UserSummary } from '@/services/generated'
import * as UserService from '@/services/UserService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

const REQUESTS = {
  disable: UserService.disableUser,
  enable: UserService.enableUser,
  delete: UserService.deleteUser,
  signOut: UserService.signOutEverywhere,
}

interface UserAction {
  confirmAndSubmit: (user: UserSummary) => Promise<void>
  isPending: boolean
}

/** An action on a user that asks for confirmation first and reports its result. */
export const useUserAction = (action: keyof typeof REQUESTS, onSuccess?: () => void): UserAction => {
  const { submit, isPending } = useUserMutation<UserDetail | void, string>(REQUESTS[action])

  const confirmAndSubmit = async ({ id, name }: UserSummary): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(`users.actions.${action}.title`, { name }),
      message: t(`users.actions.${action}.message`),
      confirmLabel: t(`users.actions.${action}.label`),
      isDestructive: action !== 'enable',
    })
    if (isConfirmed) {
      submit(id, {
        onSuccess: () => {
          showToast(t(`users.actions.${action}.success`, { name }))
          onSuccess?.()
        },
      })
    }
  }

  return { confirmAndSubmit, isPending }
}
