import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const PasswordOfferScreen = (): ReactNode => <Screen title="PasswordOffer" />

export default PasswordOfferScreen
