import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const VehiclesScreen = (): ReactNode => <Screen title="Vehicles" />

export default VehiclesScreen
