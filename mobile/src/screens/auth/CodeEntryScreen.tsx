import type { ReactNode } from 'react'

import CodeForm from '@/components/auth/CodeForm'
import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { startSession } from '@/stores/sessionStore'

const CodeEntryScreen = ({ route }: StackScreenProps<'CodeEntry'>): ReactNode => (
  <Screen title={t('auth.code.title')}>
    <CodeForm email={route.params.email} onVerified={(result) => startSession(result, { isPasswordOffered: true })} />
  </Screen>
)

export default CodeEntryScreen
