import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const FillScreen = (): ReactNode => <Screen title="Fill" />

export default FillScreen
