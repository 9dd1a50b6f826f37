import type { ReactNode } from 'react'

import Button from '@/components/Button'
import type { IconName } from '@/components/Icon'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import StateView from '@/components/StateView'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useVehicle } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { VehicleStatus } from '@/services/generated'
import type { Tone } from '@/theme/colors'

import { useDraftList } from './useDrafts'
import VehicleStatusCard from './VehicleStatusCard'

const APPEARANCES: Record<VehicleStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'check', tone: 'success' },
  approved: { icon: 'check-all', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  suspended: { icon: 'cancel', tone: 'error' },
}

/** Follows the vehicle's status, because an In-charge can decide while its photos are still uploading. */
const RegistrationSuccessScreen = ({ navigation, route }: StackScreenProps<'RegistrationSuccess'>): ReactNode => {
  const { vehicleId, regNumber } = route.params
  const vehicle = useVehicle(vehicleId).data
  const draftCount = useDraftList().length
  const status = vehicle?.status ?? 'pending'
  const title = t(`registration.success.${status}.title`)
  useAnnouncement(title)
  const isTestOverdue = vehicle?.cylinderTestStatus === 'overdue' && (status === 'pending' || status === 'approved')
  const messageKey = isTestOverdue
    ? 'registration.success.testOverdue'
    : (`registration.success.${status}.message` as const)

  return (
    <Screen title={t('registration.success.title')} subtitle={vehicle?.locationName} isModal>
      <ScrollContent
        footer={
          <>
            <Button
              icon="qrcode-scan"
              label={t('registration.success.registerAnother')}
              onPress={() => navigation.popTo('Home', { screen: 'RegistrationScan' })}
            />
            <Button
              variant="outlined"
              label={
                draftCount > 0
                  ? t('registration.success.openDrafts', { count: draftCount })
                  : t('common.destinations.submissions')
              }
              onPress={() => navigation.popTo('Home', { screen: 'Submissions' })}
            />
          </>
        }
      >
        <StateView
          {...APPEARANCES[status]}
          title={title}
          message={t(messageKey, { regNumber, reason: vehicle?.rejectReason })}
        >
          {status === 'rejected' && (
            <Button
              variant="outlined"
              icon="pencil-outline"
              label={t('registration.editAndResubmit')}
              onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
            />
          )}
        </StateView>
        {vehicle && <VehicleStatusCard vehicle={vehicle} />}
      </ScrollContent>
    </Screen>
  )
}

export default RegistrationSuccessScreen
