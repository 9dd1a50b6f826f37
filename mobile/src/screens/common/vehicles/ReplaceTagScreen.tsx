import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ReplaceTagScreen = (): ReactNode => <Screen title="ReplaceTag" />

export default ReplaceTagScreen
