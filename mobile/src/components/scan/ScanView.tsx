import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import { useDevice } from '@/device/DeviceContext'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useCameraPermission } from '@/hooks/useCameraPermission'
import { type CodeHandler, useCodeSubmission } from '@/hooks/useCodeSubmission'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, spacing } from '@/theme/layout'
import type { CodeKind } from '@/utils/scanCodes'

import CameraDeniedView from './CameraDeniedView'
import ManualCodeForm from './ManualCodeForm'
import ScanFrame from './ScanFrame'

interface ScanViewProps {
  expectedKind: CodeKind
  onCode: CodeHandler
  /** A banner over the camera, such as the last decision. A scan error replaces it. */
  notice?: ReactNode
}

/** The body of every scan screen: camera, torch, manual entry and the permission states. */
const ScanView = ({ expectedKind, onCode, notice }: ScanViewProps): ReactNode => {
  const colors = useColors()
  const bottomInset = useBottomInset()
  const { CameraPreview } = useDevice().scanner
  const isFocused = useIsFocused()
  const { permission, requestPermission } = useCameraPermission()
  const { isPending, cameraErrorText, submitCameraCode, submitTypedCode } = useCodeSubmission(expectedKind, onCode)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [isTyping, setIsTyping] = useState(false)

  const manualCodeForm = (
    <ManualCodeForm
      kind={expectedKind}
      autoFocus={isTyping}
      onSubmit={submitTypedCode}
      onAccepted={() => setIsTyping(false)}
    />
  )

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <CameraDeniedView
        kind={expectedKind}
        notice={notice}
        onRequestPermission={permission === 'denied' ? requestPermission : undefined}
      >
        {manualCodeForm}
      </CameraDeniedView>
    )
  }

  const handleCodeScanned = (text: string): void => {
    if (!isTyping) {
      void submitCameraCode(text)
    }
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.header, paddingBottom: bottomInset + spacing.lg }]}>
      {/* Only one camera preview can be active, so a screen in the background must release it. */}
      {isFocused && permission === 'granted' && (
        <CameraPreview isTorchOn={isTorchOn} onCodeScanned={handleCodeScanned} />
      )}
      <ScanFrame prompt={t(isPending ? 'scan.checking' : `scan.${expectedKind}.prompt`)} isBusy={isPending} />
      <View style={styles.notice}>{cameraErrorText ? <Banner tone="error" text={cameraErrorText} /> : notice}</View>
      <View style={layout.row}>
        <Button
          variant={isTorchOn ? 'primary' : 'overlay'}
          icon="flashlight"
          label={t('scan.torch')}
          accessibilityLabel={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.button}
        />
        <Button
          variant="overlay"
          icon="keyboard-outline"
          label={t('scan.typeCode')}
          onPress={() => setIsTyping(!isPending)}
          style={styles.button}
        />
      </View>
      {isTyping && (
        <Sheet
          title={t(`scan.${expectedKind}.manualTitle`)}
          subtitle={t('scan.manualHint')}
          onClose={() => setIsTyping(false)}
        >
          {manualCodeForm}
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, padding: spacing.lg },
  notice: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg, gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})

export default ScanView
