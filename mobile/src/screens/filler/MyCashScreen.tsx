import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const MyCashScreen = (): ReactNode => <Screen title="MyCash" />

export default MyCashScreen
