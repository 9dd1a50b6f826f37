import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const VehicleSearchScreen = (): ReactNode => <Screen title="VehicleSearch" />

export default VehicleSearchScreen
