import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const QueueScreen = (): ReactNode => <Screen title="Queue" />

export default QueueScreen
