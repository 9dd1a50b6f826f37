import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const VehicleEditScreen = (): ReactNode => <Screen title="VehicleEdit" />

export default VehicleEditScreen
