import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const HandoversScreen = (): ReactNode => <Screen title="Handovers" />

export default HandoversScreen
