import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const LocationsScreen = (): ReactNode => <Screen title="Locations" />

export default LocationsScreen
