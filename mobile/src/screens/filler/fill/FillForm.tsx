import { usePreventRemove } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'

import ScanView from '@/components/scan/ScanView'
import { useDevice } from '@/device/DeviceContext'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useScanLookup } from '@/hooks/useScanLookup'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ArmScan, ReceiptDetail } from '@/services/generated'
import type { Confirmation } from '@/stores/confirmationStore'

import FillNotice from './FillNotice'
import FundsBanner from './FundsBanner'
import QuantityStep from './QuantityStep'
import type { PricedFillContext } from './useFillContext'
import { useFillForm } from './useFillForm'
import { useFillSubmission } from './useFillSubmission'

const buildUnknownOutcomeConfirmation = (regNumber: string): Confirmation => ({
  title: t('fill.unconfirmed.leaveTitle', { regNumber }),
  message: t('fill.unconfirmed.leaveMessage'),
  confirmLabel: t('fill.unconfirmed.leave'),
  cancelLabel: t('fill.unconfirmed.stay'),
  isDestructive: true,
})

interface FillFormProps {
  context: PricedFillContext
  onFilled: (receipt: ReceiptDetail) => void
}

/** The steps after the vehicle is confirmed. It owns the form's values, so they survive a second arm scan. */
const FillForm = ({ context, onFilled }: FillFormProps): ReactNode => {
  const { playHaptics } = useDevice()
  const location = useActiveLocation()
  const { lookUpArm } = useScanLookup()
  const [arm, setArm] = useState<ArmScan>()
  const [isRescanning, setIsRescanning] = useState(false)
  const submission = useFillSubmission(context)
  const formState = useFillForm(submission.context)

  usePreventRemove(isRescanning, () => setIsRescanning(false))
  const { disableGuard } = useLeaveGuard(
    formState.quantityText !== '' && !isRescanning,
    submission.isLocked ? buildUnknownOutcomeConfirmation(context.item.vehicle.regNumber) : undefined,
  )

  const selectArm = async (code: string): Promise<undefined> => {
    const { scan } = await lookUpArm(code, location.id)
    void playHaptics('success')
    setArm(scan)
    setIsRescanning(false)
  }

  const startRescan = (): void => {
    submission.clearError()
    setIsRescanning(true)
  }

  const handleFilled = (receipt: ReceiptDetail): void => {
    void playHaptics('success')
    disableGuard()
    onFilled(receipt)
  }

  return arm && !isRescanning ? (
    <QuantityStep
      arm={arm}
      formState={formState}
      submission={submission}
      onRescanArm={startRescan}
      onFilled={handleFilled}
    />
  ) : (
    <ScanView
      expectedKind="arm"
      onCode={selectArm}
      notice={
        <>
          <FillNotice submission={submission} />
          <FundsBanner item={context.item} pricePerKgMinor={context.pricePerKgMinor} />
        </>
      }
    />
  )
}

export default FillForm
