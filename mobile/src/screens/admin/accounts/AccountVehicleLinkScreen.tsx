import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const AccountVehicleLinkScreen = (): ReactNode => <Screen title="AccountVehicleLink" />

export default AccountVehicleLinkScreen
