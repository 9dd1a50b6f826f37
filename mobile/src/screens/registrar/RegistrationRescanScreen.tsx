import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const RegistrationRescanScreen = (): ReactNode => <Screen title="RegistrationRescan" />

export default RegistrationRescanScreen
