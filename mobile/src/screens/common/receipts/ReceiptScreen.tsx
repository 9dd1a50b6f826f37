import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ReceiptScreen = (): ReactNode => <Screen title="Receipt" />

export default ReceiptScreen
