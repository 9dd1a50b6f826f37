import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const HandoverDetailScreen = (): ReactNode => <Screen title="HandoverDetail" />

export default HandoverDetailScreen
