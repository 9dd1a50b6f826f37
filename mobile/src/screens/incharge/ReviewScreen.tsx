import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const ReviewScreen = (): ReactNode => <Screen title="Review" />

export default ReviewScreen
