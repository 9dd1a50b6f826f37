import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const GateTodayScreen = (): ReactNode => <Screen title="GateToday" />

export default GateTodayScreen
