import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const PendingScreen = (): ReactNode => <Screen title="Pending" />

export default PendingScreen
