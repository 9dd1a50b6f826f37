import type { ReactNode } from 'react'

import PasswordForm from '@/components/auth/PasswordForm'
import Screen from '@/components/Screen'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { dismissPasswordOffer } from '@/stores/sessionStore'

const PasswordOfferScreen = (): ReactNode => (
  <Screen title={t('auth.password.set')} subtitle={useCurrentUser().email}>
    <PasswordForm asksForCurrentPassword={false} onSaved={dismissPasswordOffer} onSkip={dismissPasswordOffer} />
  </Screen>
)

export default PasswordOfferScreen
