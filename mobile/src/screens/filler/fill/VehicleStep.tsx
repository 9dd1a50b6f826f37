import type { ReactNode } from 'react'

import Button from '@/components/Button'
import DetailRow from '@/components/DetailRow'
import ScrollContent from '@/components/ScrollContent'
import PhotoAndPlate from '@/components/station/PhotoAndPlate'
import ResultCard, { type ResultHeading } from '@/components/station/ResultCard'
import { useVehicleDeparture } from '@/hooks/useVehicleDeparture'
import { t } from '@/lang/i18n'
import { getResultHeading } from '@/utils/gateResults'
import { formatKilograms } from '@/utils/quantity'

import FundsBanner from './FundsBanner'
import type { FillContext } from './useFillContext'

const HEADINGS = {
  ready: {
    tone: 'neutral',
    icon: 'car-search',
    title: t('fill.vehicle.checkTitle'),
    instruction: t('fill.vehicle.checkInstruction'),
  },
  departed: {
    tone: 'warning',
    icon: 'location-exit',
    title: t('fill.vehicle.departedTitle'),
    instruction: t('fill.vehicle.departedInstruction'),
  },
  suspended: { ...getResultHeading('suspended'), instruction: t('fill.vehicle.suspendedInstruction') },
  priceNotSet: {
    tone: 'error',
    icon: 'cash-remove',
    title: t('errors.price_not_set'),
    instruction: t('fill.vehicle.priceInstruction'),
  },
} satisfies Record<string, ResultHeading>

const getFillStatus = ({ isQueued, item, pricePerKgMinor }: FillContext): keyof typeof HEADINGS => {
  if (!isQueued) {
    return 'departed'
  }
  if (item.vehicle.status === 'suspended') {
    return 'suspended'
  }
  return pricePerKgMinor === null ? 'priceNotSet' : 'ready'
}

interface VehicleStepProps {
  context: FillContext
  onConfirm: () => void
  onClose: () => void
}

/** Everything that the Filler must know before dispensing. */
const VehicleStep = ({ context, onConfirm, onClose }: VehicleStepProps): ReactNode => {
  const { item, pricePerKgMinor } = context
  const { vehicle, account, gateEntry } = item
  const departure = useVehicleDeparture(onClose)
  const status = getFillStatus(context)

  const footer =
    status === 'ready' ? (
      <Button label={t('fill.vehicle.confirm')} disabled={departure.isPending} onPress={onConfirm} />
    ) : (
      <Button variant="outlined" label={t('fill.vehicle.backToQueue')} onPress={onClose} />
    )

  return (
    <ScrollContent footer={footer}>
      <ResultCard heading={HEADINGS[status]}>
        <PhotoAndPlate vehicle={vehicle}>
          {status === 'ready' && pricePerKgMinor !== null && (
            <FundsBanner item={item} pricePerKgMinor={pricePerKgMinor} />
          )}
          <DetailRow label={t('gate.details.makeModel')} value={vehicle.makeModel} />
          <DetailRow label={t('fill.vehicle.cylinder')} value={formatKilograms(vehicle.cylinderKg)} />
          <DetailRow label={t('fill.vehicle.account')} value={account?.name ?? t('fill.vehicle.noAccount')} />
        </PhotoAndPlate>
      </ResultCard>
      {status !== 'departed' && (
        <Button
          variant="outlined"
          size="small"
          icon="location-exit"
          label={t('gate.departure.action')}
          isBusy={departure.isPending}
          onPress={() => departure.confirmDeparture(gateEntry.id, vehicle.regNumber)}
        />
      )}
    </ScrollContent>
  )
}

export default VehicleStep
