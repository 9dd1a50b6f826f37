import { type ReactNode, useState } from 'react'

import PasswordForm from '@/components/auth/PasswordForm'
import Screen from '@/components/Screen'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

const ChangePasswordScreen = ({ navigation }: StackScreenProps<'ChangePassword'>): ReactNode => {
  // Fixed at mount: saving a first password would otherwise change the screen while it closes.
  const [hasPassword] = useState(useCurrentUser().hasPassword)

  return (
    <Screen title={t(hasPassword ? 'auth.password.change' : 'auth.password.set')}>
      <PasswordForm asksForCurrentPassword={hasPassword} onSaved={() => navigation.goBack()} />
    </Screen>
  )
}

export default ChangePasswordScreen
