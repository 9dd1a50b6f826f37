import type { ReactNode } from 'react'

import Button from '@/components/Button'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { signOut } from '@/services/SessionService'
import { requestConfirmation } from '@/stores/confirmationStore'

const SignOutButton = (): ReactNode => {
  const { name, hasPassword } = useCurrentUser()

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title', { name }),
      message: t(hasPassword ? 'auth.signOut.withPassword' : 'auth.signOut.withoutPassword'),
      confirmLabel: t('auth.signOut.label'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await signOut()
    }
  }

  return <Button variant="outlined" icon="logout" label={t('auth.signOut.label')} onPress={confirmSignOut} />
}

export default SignOutButton
