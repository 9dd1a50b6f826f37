import { type ReactNode, useState } from 'react'

import Banner from '@/components/Banner'
import QueryView from '@/components/QueryView'
import ScanView from '@/components/scan/ScanView'
import Screen from '@/components/Screen'
import type { CodeHandler } from '@/hooks/useCodeSubmission'
import { useVehicle } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { ScannedTag } from '@/services/generated'
import * as ScanService from '@/services/ScanService'

import TagReplacement from './TagReplacement'

const ReplaceTagScreen = ({ route }: StackScreenProps<'ReplaceTag'>): ReactNode => {
  const { vehicleId } = route.params
  const query = useVehicle(vehicleId)
  const [newTag, setNewTag] = useState<ScannedTag | null>(null)

  const selectTag: CodeHandler = async (scannedCode) => {
    const { tag, vehicle } = await ScanService.scanVehicle({ scannedCode, locationId: query.data?.locationId })
    if (vehicle) {
      return vehicle.id === vehicleId
        ? t('vehicles.replacement.sameTag')
        : t('vehicles.replacement.linkedTag', { regNumber: vehicle.regNumber })
    }
    if (tag.state !== 'unused') {
      return t('errors.tag_revoked')
    }
    setNewTag(tag)
    return undefined
  }

  return (
    <Screen title={t('vehicles.replacement.action')} isModal>
      <QueryView query={query} errorTitle={t('vehicles.loadError')}>
        {(vehicle) =>
          newTag ? (
            <TagReplacement vehicle={vehicle} newTag={newTag} onRescan={() => setNewTag(null)} />
          ) : (
            <ScanView
              expectedKind="vehicle"
              notice={<Banner tone="info" text={t('vehicles.replacement.prompt', { regNumber: vehicle.regNumber })} />}
              onCode={selectTag}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}

export default ReplaceTagScreen
