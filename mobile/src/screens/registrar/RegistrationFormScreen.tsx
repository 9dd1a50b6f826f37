import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const RegistrationFormScreen = (): ReactNode => <Screen title="RegistrationForm" />

export default RegistrationFormScreen
