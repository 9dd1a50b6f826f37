import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const VehicleHistoryScreen = (): ReactNode => <Screen title="VehicleHistory" />

export default VehicleHistoryScreen
