import { type PropsWithChildren, type ReactNode, useEffect } from 'react'

import ResultCard from '@/components/station/ResultCard'
import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import { type GateResult, getResultHeading, HAPTICS_BY_RESULT } from '@/utils/gateResults'

interface GateResultCardProps extends PropsWithChildren {
  result: GateResult
  isCached?: boolean
}

/** Shows `result` and plays its haptic pattern. */
const GateResultCard = ({ result, isCached = false, children }: GateResultCardProps): ReactNode => {
  const { playHaptics } = useDevice()

  useEffect(() => {
    void playHaptics(...HAPTICS_BY_RESULT[result])
  }, [playHaptics, result])

  const heading = getResultHeading(result)
  // A cached approval may be outdated, and a vehicle without a gate entry cannot be filled.
  const instruction = isCached && result === 'approved' ? t('gate.offlineInstruction') : heading.instruction

  return <ResultCard heading={{ ...heading, instruction }}>{children}</ResultCard>
}

export default GateResultCard
