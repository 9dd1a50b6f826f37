import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const LocationDetailScreen = (): ReactNode => <Screen title="LocationDetail" />

export default LocationDetailScreen
