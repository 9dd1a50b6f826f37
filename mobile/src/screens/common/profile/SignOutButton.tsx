import type { ReactNode } from 'react'

import Button from '@/components/Button'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { signOut } from '@/services/SessionService'
import { requestConfirmation } from '@/stores/confirmationStore'

const SignOutButton = (): ReactNode => {
  const { name, hasPassword } = useCurrentUser()
  const { submit, isPending } = useApiMutation(signOut, [])

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title', { name }),
      message: t(hasPassword ? 'auth.signOut.withPassword' : 'auth.signOut.withoutPassword'),
      confirmLabel: t('auth.signOut.label'),
      isDestructive: true,
    })
    if (isConfirmed) {
      submit()
    }
  }

  return (
    <Button
      variant="outlined"
      icon="logout"
      label={t('auth.signOut.label')}
      isBusy={isPending}
      onPress={confirmSignOut}
    />
  )
}

export default SignOutButton
