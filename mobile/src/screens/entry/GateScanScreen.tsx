import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const GateScanScreen = (): ReactNode => <Screen title="GateScan" />

export default GateScanScreen
