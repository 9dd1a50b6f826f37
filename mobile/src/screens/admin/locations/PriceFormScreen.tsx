import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const PriceFormScreen = (): ReactNode => <Screen title="PriceForm" />

export default PriceFormScreen
