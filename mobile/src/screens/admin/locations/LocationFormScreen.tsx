import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const LocationFormScreen = (): ReactNode => <Screen title="LocationForm" />

export default LocationFormScreen
