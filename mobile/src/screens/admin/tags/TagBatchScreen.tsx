import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const TagBatchScreen = (): ReactNode => <Screen title="TagBatch" />

export default TagBatchScreen
