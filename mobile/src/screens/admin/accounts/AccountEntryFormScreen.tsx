import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountEntryFormScreen = (): ReactNode => <Screen title="AccountEntryForm" />

export default AccountEntryFormScreen
