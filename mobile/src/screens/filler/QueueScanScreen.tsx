import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const QueueScanScreen = (): ReactNode => <Screen title="QueueScan" />

export default QueueScanScreen
