import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import ReasonSheet from '@/components/ReasonSheet'
import ScrollContent from '@/components/ScrollContent'
import { type GateDecisionInput, useCreateGateEntry } from '@/hooks/useGateEntries'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { getErrorCode, getErrorText } from '@/services/ApiError'
import type { GateEntrySummary, ScannedVehicle, VehicleScan } from '@/services/generated'
import { layout } from '@/theme/layout'
import { type GateResult, listRejectionReasons, RESULTS_BY_ERROR_CODE } from '@/utils/gateResults'
import { preventHyphenBreaks } from '@/utils/lineBreaks'

import GateResultCard from './GateResultCard'
import GateVehicleDetails from './GateVehicleDetails'

interface GateDecisionViewProps {
  scan: VehicleScan
  vehicle: ScannedVehicle
  isCached: boolean
  onDecided: (entry: GateEntrySummary) => void
  onClose: () => void
}

const GateDecisionView = ({ scan, vehicle, isCached, onDecided, onClose }: GateDecisionViewProps): ReactNode => {
  const { submit, isPending, isUnconfirmed, error, reset } = useCreateGateEntry(vehicle.id, useActiveLocation().id)
  const [result, setResult] = useState<GateResult>(scan.result)
  const [lastInput, setLastInput] = useState<GateDecisionInput>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // This decision may be recorded already, so it can be repeated but not changed.
  const lockedInput = isPending || isUnconfirmed ? lastInput : undefined
  const canAllow = result === 'approved'
  const isInside = result === 'already_inside'

  const handleError = (submitError: Error): void => {
    setIsSheetOpen(false)
    const newResult = RESULTS_BY_ERROR_CODE[getErrorCode(submitError)]
    if (newResult) {
      setResult(newResult)
      reset()
    }
  }

  const submitDecision = (input: GateDecisionInput): void => {
    setLastInput(input)
    submit(input, { onSuccess: onDecided, onError: handleError })
  }

  const footer = (
    <>
      {error && <Banner tone="error" text={getErrorText(error)} />}
      <View style={layout.row}>
        <Button
          variant={canAllow || isInside ? 'destructiveOutlined' : 'destructive'}
          size="large"
          label={t('gate.reject')}
          isBusy={isPending && lockedInput?.decision === 'rejected'}
          disabled={lockedInput?.decision === 'allowed'}
          onPress={() => (lockedInput ? submitDecision(lockedInput) : setIsSheetOpen(true))}
          style={styles.rejectButton}
        />
        {canAllow && (
          <Button
            variant="allow"
            size="large"
            icon="boom-gate-up"
            label={t('gate.allow')}
            isBusy={isPending && lockedInput?.decision === 'allowed'}
            disabled={lockedInput?.decision === 'rejected'}
            onPress={() => submitDecision({ decision: 'allowed' })}
            style={styles.primaryButton}
          />
        )}
        {isInside && <Button size="large" label={t('gate.scanNext')} onPress={onClose} style={styles.primaryButton} />}
      </View>
    </>
  )

  return (
    <>
      <ScrollContent footer={footer}>
        <GateResultCard result={result} isCached={isCached}>
          <GateVehicleDetails vehicle={vehicle} result={result} enteredAt={scan.gateEntry?.at} />
        </GateResultCard>
      </ScrollContent>
      {isSheetOpen && (
        <ReasonSheet
          title={t('gate.rejection.title', { regNumber: preventHyphenBreaks(vehicle.regNumber) })}
          subtitle={t('gate.rejection.subtitle')}
          commonReasons={listRejectionReasons(result)}
          submitLabel={t('gate.rejection.submit')}
          isSubmitting={isPending}
          onSubmit={(reason) => submitDecision({ decision: 'rejected', reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  rejectButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 3 },
})

export default GateDecisionView
