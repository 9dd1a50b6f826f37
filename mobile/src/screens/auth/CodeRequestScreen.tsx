import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const CodeRequestScreen = (): ReactNode => <Screen title="CodeRequest" />

export default CodeRequestScreen
