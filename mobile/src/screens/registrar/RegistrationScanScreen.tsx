import { type ReactNode, useState } from 'react'

import Banner from '@/components/Banner'
import ScanView from '@/components/scan/ScanView'
import Screen from '@/components/Screen'
import { useDevice } from '@/device/DeviceContext'
import type { CodeHandler } from '@/hooks/useCodeSubmission'
import type { ScanLookup } from '@/hooks/useScanLookup'
import { useActiveLocation, useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { VehicleScan } from '@/services/generated'
import { useIsOffline } from '@/stores/connectionStore'
import { createDraft } from '@/stores/draftStore'

import LinkedTagSheet from './LinkedTagSheet'
import { usePickerRecovery } from './useDrafts'
import { useTagLookup } from './useTagLookup'

const RegistrationScanScreen = ({ navigation }: HomeScreenProps<'RegistrationScan'>): ReactNode => {
  usePickerRecovery()
  const { playHaptics } = useDevice()
  const user = useCurrentUser()
  const location = useActiveLocation()
  const isOffline = useIsOffline()
  const lookUpTag = useTagLookup()
  const [linkedLookup, setLinkedLookup] = useState<ScanLookup<VehicleScan>>()

  const handleCode: CodeHandler = async (code) => {
    // The camera keeps reading behind the sheet.
    if (linkedLookup) {
      return undefined
    }
    const result = await lookUpTag(code)
    if (!navigation.isFocused()) {
      return undefined
    }
    if (result.state === 'replaced') {
      return t('errors.tag_revoked')
    }
    if (result.state === 'linked') {
      void playHaptics('warning')
      setLinkedLookup(result.lookup)
      return undefined
    }
    if (result.state === 'unused' && !location.active) {
      return t('errors.location_inactive')
    }
    const draft = result.state === 'draft' ? result.draft : await createDraft(user.id, location.id, result.tag)
    void playHaptics('success')
    navigation.navigate('RegistrationForm', { draftId: draft.id })
    return undefined
  }

  return (
    <Screen
      title={t('registration.scan.title')}
      showsLocation
      action={{
        icon: 'magnify',
        label: t('registration.scan.findVehicle'),
        onPress: () => navigation.navigate('VehicleSearch'),
      }}
    >
      <ScanView
        expectedKind="vehicle"
        onCode={handleCode}
        notice={isOffline && <Banner tone="warning" icon="cloud-off-outline" text={t('registration.scan.offline')} />}
      />
      {linkedLookup && <LinkedTagSheet lookup={linkedLookup} onClose={() => setLinkedLookup(undefined)} />}
    </Screen>
  )
}

export default RegistrationScanScreen
