import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import type { ScanLookup } from '@/hooks/useScanLookup'
import { t } from '@/lang/i18n'
import type { VehicleScan } from '@/services/generated'
import { formatRecentTime } from '@/utils/dates'

import VehicleStatusCard from './VehicleStatusCard'

interface LinkedTagSheetProps {
  lookup: ScanLookup<VehicleScan>
  onClose: () => void
}

const LinkedTagSheet = ({ lookup: { scan, cachedAt }, onClose }: LinkedTagSheetProps): ReactNode => {
  const navigation = useNavigation()
  const { vehicle, isInUserLocations } = scan
  if (!vehicle) {
    return null
  }
  const isRejected = vehicle.status === 'rejected'

  const openScreen = (name: 'VehicleDetail' | 'VehicleEdit'): void => {
    onClose()
    navigation.navigate(name, { vehicleId: vehicle.id })
  }

  return (
    <Sheet
      title={t('registration.scan.linkedTitle')}
      subtitle={t('registration.form.tag', { shortCode: scan.tag.shortCode })}
      onClose={onClose}
    >
      {cachedAt !== null && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={t('common.offlineSince', { time: formatRecentTime(cachedAt) })}
        />
      )}
      <VehicleStatusCard vehicle={vehicle} />
      {!isInUserLocations && <Banner tone="info" text={t('registration.scan.otherLocation')} />}
      {isInUserLocations && cachedAt === null && (
        <>
          <Button
            variant={isRejected ? 'primary' : 'outlined'}
            icon="pencil-outline"
            label={t(isRejected ? 'registration.editAndResubmit' : 'common.edit')}
            onPress={() => openScreen('VehicleEdit')}
          />
          <Button
            variant="outlined"
            label={t('registration.viewDetails')}
            onPress={() => openScreen('VehicleDetail')}
          />
        </>
      )}
      <Button variant={isRejected ? 'text' : 'primary'} label={t('registration.scanNext')} onPress={onClose} />
    </Sheet>
  )
}

export default LinkedTagSheet
