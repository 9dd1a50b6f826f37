import { type ReactNode, useEffect } from 'react'

import Banner from '@/components/Banner'
import ScanView from '@/components/scan/ScanView'
import Screen from '@/components/Screen'
import { useScanLookup } from '@/hooks/useScanLookup'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { useActiveLocation } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import { useIsOffline } from '@/stores/connectionStore'

const GateScanScreen = ({ navigation, route }: HomeScreenProps<'GateScan'>): ReactNode => {
  const location = useActiveLocation()
  const isOffline = useIsOffline()
  const { lookUpVehicle } = useScanLookup()
  const lastDecision = route.params?.lastDecision
  useScreenAwake()

  // The last decision does not apply to another location.
  useEffect(() => {
    navigation.setParams({ lastDecision: undefined })
  }, [navigation, location.id])

  const openCard = async (code: string): Promise<undefined> => {
    const lookup = await lookUpVehicle(code, location.id)
    if (navigation.isFocused()) {
      navigation.setParams({ lastDecision: undefined })
      navigation.navigate('GateCard', lookup)
    }
  }

  const notice = (
    <>
      {lastDecision && (
        <Banner
          tone={lastDecision.decision === 'allowed' ? 'success' : 'info'}
          text={t(`gate.decisions.${lastDecision.decision}`, { regNumber: lastDecision.regNumber })}
          isAnnounced
        />
      )}
      {isOffline && <Banner tone="warning" icon="cloud-off-outline" text={t('gate.offlineCamera')} isAnnounced />}
    </>
  )

  return (
    <Screen title={t('gate.title')} showsLocation>
      <ScanView expectedKind="vehicle" onCode={openCard} notice={notice} />
    </Screen>
  )
}

export default GateScanScreen
