import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ActivityScreen = (): ReactNode => <Screen title="Activity" />

export default ActivityScreen
