import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const VehicleDetailScreen = (): ReactNode => <Screen title="VehicleDetail" />

export default VehicleDetailScreen
