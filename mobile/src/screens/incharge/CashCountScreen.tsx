import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const CashCountScreen = (): ReactNode => <Screen title="CashCount" />

export default CashCountScreen
