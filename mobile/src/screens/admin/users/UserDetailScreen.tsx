import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const UserDetailScreen = (): ReactNode => <Screen title="UserDetail" />

export default UserDetailScreen
