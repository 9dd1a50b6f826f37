import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ArmDetailScreen = (): ReactNode => <Screen title="ArmDetail" />

export default ArmDetailScreen
