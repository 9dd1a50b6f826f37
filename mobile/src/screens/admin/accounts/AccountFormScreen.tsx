import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountFormScreen = (): ReactNode => <Screen title="AccountForm" />

export default AccountFormScreen
