import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const RegistrationScanScreen = (): ReactNode => <Screen title="RegistrationScan" />

export default RegistrationScanScreen
