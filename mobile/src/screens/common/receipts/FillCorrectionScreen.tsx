import type { ReactNode } from 'react'

import Screen from '@/components/Screen'

// PLACEHOLDER
const FillCorrectionScreen = (): ReactNode => <Screen title="FillCorrection" />

export default FillCorrectionScreen
