import { type ReactNode, useState } from 'react'

import Banner from '@/components/Banner'
import ScanView from '@/components/scan/ScanView'
import Screen from '@/components/Screen'
import { useDevice } from '@/device/DeviceContext'
import type { CodeHandler } from '@/hooks/useCodeSubmission'
import { useScanLookup } from '@/hooks/useScanLookup'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { VehicleScan } from '@/services/generated'

const getRefusalText = ({ vehicle, result }: VehicleScan): string => {
  if (!vehicle) {
    return t(`gate.results.${result}.title`)
  }
  return result === 'suspended'
    ? t('fill.vehicle.suspended')
    : t('fill.queue.notAdmitted', { regNumber: vehicle.regNumber })
}

const QueueScanScreen = ({ navigation }: StackScreenProps<'QueueScan'>): ReactNode => {
  const { playHaptics } = useDevice()
  const location = useActiveLocation()
  const { lookUpVehicle } = useScanLookup()
  const [recentFill, setRecentFill] = useState<{ receiptId: string; regNumber: string }>()

  const openVehicle: CodeHandler = async (code) => {
    const { scan, cachedAt } = await lookUpVehicle(code, location.id)
    const { result, vehicle, gateEntry, recentReceiptId, account = null, pricePerKgMinor = null } = scan
    if (!navigation.isFocused()) {
      return undefined
    }
    if (vehicle && gateEntry) {
      void playHaptics(result === 'suspended' ? 'error' : 'success')
      navigation.replace('Fill', { item: { result, vehicle, account, gateEntry }, pricePerKgMinor, cachedAt })
      return undefined
    }
    // The vehicle may have been admitted since a cached refusal.
    if (cachedAt !== null) {
      return t('errors.no_connection')
    }
    if (vehicle && recentReceiptId) {
      setRecentFill({ receiptId: recentReceiptId, regNumber: vehicle.regNumber })
      return undefined
    }
    setRecentFill(undefined)
    return getRefusalText(scan)
  }

  const notice = recentFill && (
    <Banner
      tone="info"
      text={t('fill.queue.alreadyFilled', { regNumber: recentFill.regNumber })}
      action={{
        label: t('fill.queue.showReceipt'),
        onPress: () => navigation.replace('Receipt', { receiptId: recentFill.receiptId }),
      }}
      isAnnounced
    />
  )

  return (
    <Screen title={t('fill.queue.scanVehicle')} showsLocation>
      <ScanView expectedKind="vehicle" onCode={openVehicle} notice={notice} />
    </Screen>
  )
}

export default QueueScanScreen
