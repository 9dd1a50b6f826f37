import { useApiMutation } from '@/hooks/useApiMutation'
import { t } from '@/lang/i18n'
import { requestConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

interface ActivationOptions {
  name: string
  /** The consequence that the confirmation states. */
  deactivateMessage: string
  sendUpdate: (body: { active: boolean }) => Promise<unknown>
}

interface Activation {
  activate: () => void
  deactivate: () => Promise<void>
  isPending: boolean
}

/** Activates a location or an arm at once, and deactivates it after a confirmation. */
export const useActivation = ({ name, deactivateMessage, sendUpdate }: ActivationOptions): Activation => {
  const { submit, isPending } = useApiMutation(sendUpdate, ['location'])

  const activate = (): void =>
    submit({ active: true }, { onSuccess: () => showToast(t('locations.activated', { name })) })

  const deactivate = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('locations.deactivateTitle', { name }),
      message: deactivateMessage,
      confirmLabel: t('locations.deactivate'),
      isDestructive: true,
    })
    if (isConfirmed) {
      submit({ active: false }, { onSuccess: () => showToast(t('locations.deactivated', { name })) })
    }
  }

  return { activate, deactivate, isPending }
}
