import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const GateCardScreen = (): ReactNode => <Screen title="GateCard" />

export default GateCardScreen
