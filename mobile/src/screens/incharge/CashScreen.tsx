import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const CashScreen = (): ReactNode => <Screen title="Cash" />

export default CashScreen
