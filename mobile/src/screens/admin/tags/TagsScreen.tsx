import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const TagsScreen = (): ReactNode => <Screen title="Tags" />

export default TagsScreen
