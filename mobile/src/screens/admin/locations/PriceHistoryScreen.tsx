import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const PriceHistoryScreen = (): ReactNode => <Screen title="PriceHistory" />

export default PriceHistoryScreen
