import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const CodeEntryScreen = (): ReactNode => <Screen title="CodeEntry" />

export default CodeEntryScreen
