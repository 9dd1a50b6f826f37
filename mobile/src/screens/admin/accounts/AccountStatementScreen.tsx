import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountStatementScreen = (): ReactNode => <Screen title="AccountStatement" />

export default AccountStatementScreen
