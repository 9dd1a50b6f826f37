import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ReceiptsScreen = (): ReactNode => <Screen title="Receipts" />

export default ReceiptsScreen
