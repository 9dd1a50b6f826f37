import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountsScreen = (): ReactNode => <Screen title="Accounts" />

export default AccountsScreen
