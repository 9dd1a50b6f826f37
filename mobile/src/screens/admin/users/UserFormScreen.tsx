import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const UserFormScreen = (): ReactNode => <Screen title="UserForm" />

export default UserFormScreen
