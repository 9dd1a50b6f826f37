import type { PropsWithChildren, ReactNode } from 'react'

import Button from '@/components/Button'
import ScrollContent from '@/components/ScrollContent'
import StateView from '@/components/StateView'
import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import type { CodeKind } from '@/utils/scanCodes'

interface CameraDeniedViewProps extends PropsWithChildren {
  kind: CodeKind
  notice: ReactNode
  /** Undefined once the system no longer shows its permission dialog. */
  onRequestPermission: (() => void) | undefined
}

const CameraDeniedView = ({ kind, notice, onRequestPermission, children }: CameraDeniedViewProps): ReactNode => {
  const { openSettings } = useDevice()

  return (
    <ScrollContent footer={children}>
      {notice}
      <StateView icon="camera-off-outline" title={t('scan.cameraOffTitle')} message={t(`scan.${kind}.cameraPurpose`)}>
        {onRequestPermission && (
          <Button variant="outlined" label={t('scan.allowCamera')} onPress={onRequestPermission} />
        )}
        <Button
          variant={onRequestPermission ? 'text' : 'outlined'}
          label={t('scan.openSettings')}
          onPress={openSettings}
        />
      </StateView>
    </ScrollContent>
  )
}

export default CameraDeniedView
