import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const LocationPickerScreen = (): ReactNode => <Screen title="LocationPicker" />

export default LocationPickerScreen
