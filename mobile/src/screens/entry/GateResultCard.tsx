import { type PropsWithChildren, type ReactNode, useEffect } from 'react'

import ResultCard from '@/components/station/ResultCard'
import { useDevice } from '@/device/DeviceContext'
import { type GateResult, getResultHeading, HAPTICS_BY_RESULT } from '@/utils/gateResults'

interface GateResultCardProps extends PropsWithChildren {
  result: GateResult
}

/** Shows `result` and plays its haptic pattern. */
const GateResultCard = ({ result, children }: GateResultCardProps): ReactNode => {
  const { playHaptics } = useDevice()

  useEffect(() => {
    void playHaptics(...HAPTICS_BY_RESULT[result])
  }, [playHaptics, result])

  return <ResultCard heading={getResultHeading(result)}>{children}</ResultCard>
}

export default GateResultCard
