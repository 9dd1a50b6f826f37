import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ChangePasswordScreen = (): ReactNode => <Screen title="ChangePassword" />

export default ChangePasswordScreen
