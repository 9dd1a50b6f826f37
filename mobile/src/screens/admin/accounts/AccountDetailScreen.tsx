import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountDetailScreen = (): ReactNode => <Screen title="AccountDetail" />

export default AccountDetailScreen
