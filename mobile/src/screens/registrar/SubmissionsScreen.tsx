import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const SubmissionsScreen = (): ReactNode => <Screen title="Submissions" />

export default SubmissionsScreen
