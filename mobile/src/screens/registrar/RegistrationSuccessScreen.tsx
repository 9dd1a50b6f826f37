import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const RegistrationSuccessScreen = (): ReactNode => <Screen title="RegistrationSuccess" />

export default RegistrationSuccessScreen
