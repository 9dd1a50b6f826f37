import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const OverviewScreen = (): ReactNode => <Screen title="Overview" />

export default OverviewScreen
