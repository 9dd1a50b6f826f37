import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'

import { useDevice } from '@/device/DeviceContext'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'
import { type CodeKind, parseScannedCode } from '@/utils/scanCodes'

/** How long the camera's repeats of a handled code are ignored. */
const REPEAT_INTERVAL_MS = 2500
/** On return to the camera it may still point at the last code, such as the tag of the vehicle just allowed in. */
const RETURN_INTERVAL_MS = 1500

/** Handles a well-formed code. A returned text, or a thrown error, is shown as the reason for refusing it. */
export type CodeHandler = (code: string) => Promise<string | undefined>

interface CodeSubmission {
  isPending: boolean
  cameraErrorText: string | undefined
  submitCameraCode: (input: string) => Promise<void>
  /** Resolves with the reason if the code is refused. */
  submitTypedCode: (input: string) => Promise<string | undefined>
}

export const useCodeSubmission = (expectedKind: CodeKind, onCode: CodeHandler): CodeSubmission => {
  const { playHaptics } = useDevice()
  const [isPending, setIsPending] = useState(false)
  const [cameraErrorText, setCameraErrorText] = useState<string>()
  // Refs, because the camera delivers several events before the next render.
  const isLocked = useRef(false)
  const lastScan = useRef({ input: '', ignoredUntil: 0 })

  useFocusEffect(
    useCallback(() => {
      lastScan.current.ignoredUntil = Date.now() + RETURN_INTERVAL_MS
      setCameraErrorText(undefined)
    }, []),
  )

  const submitCode = async (input: string): Promise<string | undefined> => {
    const code = parseScannedCode(input)
    if (!code) {
      return t('errors.unrecognised_code')
    }
    if (code.kind !== expectedKind) {
      return t(`scan.${expectedKind}.unexpectedKind`)
    }
    setIsPending(true)
    const errorText = await onCode(code.text).catch(getErrorText)
    setIsPending(false)
    return errorText
  }

  const submitCameraCode = async (input: string): Promise<void> => {
    const isRepeat = lastScan.current.input === input && Date.now() < lastScan.current.ignoredUntil
    if (isLocked.current || isRepeat) {
      return
    }
    isLocked.current = true
    const errorText = await submitCode(input)
    isLocked.current = false
    lastScan.current = { input, ignoredUntil: Date.now() + REPEAT_INTERVAL_MS }
    setCameraErrorText(errorText)
    if (errorText) {
      void playHaptics('error')
    }
  }

  const submitTypedCode = async (input: string): Promise<string | undefined> =>
    input.trim() === '' ? t('scan.codeRequired') : submitCode(input)

  return { isPending, cameraErrorText, submitCameraCode, submitTypedCode }
}
