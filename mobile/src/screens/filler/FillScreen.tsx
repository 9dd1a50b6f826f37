import { useQueryClient } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'

import Screen from '@/components/Screen'
import CachedScanBanner from '@/components/station/CachedScanBanner'
import { cacheReceipt } from '@/hooks/useReceipts'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { ReceiptDetail } from '@/services/generated'
import { useIsOffline } from '@/stores/connectionStore'

import FillForm from './fill/FillForm'
import { useFillContext } from './fill/useFillContext'
import VehicleStep from './fill/VehicleStep'

const FillScreen = ({ navigation, route }: StackScreenProps<'Fill'>): ReactNode => {
  const queryClient = useQueryClient()
  const isOffline = useIsOffline()
  const context = useFillContext(route.params)
  const { pricePerKgMinor } = context
  const [isVehicleConfirmed, setIsVehicleConfirmed] = useState(false)
  // Dispensing takes minutes between the arm scan and the quantity.
  useScreenAwake()

  const showReceipt = (receipt: ReceiptDetail): void => {
    cacheReceipt(queryClient, receipt)
    navigation.replace('Receipt', { receiptId: receipt.id })
  }

  return (
    <Screen title={t('fill.title')} showsLocation>
      {isOffline && <CachedScanBanner cachedAt={context.fetchedAt} />}
      {isVehicleConfirmed && pricePerKgMinor !== null ? (
        <FillForm context={{ ...context, pricePerKgMinor }} onFilled={showReceipt} />
      ) : (
        <VehicleStep
          context={context}
          onConfirm={() => setIsVehicleConfirmed(true)}
          onClose={() => navigation.goBack()}
        />
      )}
    </Screen>
  )
}

export default FillScreen
