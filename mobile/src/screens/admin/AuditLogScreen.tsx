import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AuditLogScreen = (): ReactNode => <Screen title="AuditLog" />

export default AuditLogScreen
