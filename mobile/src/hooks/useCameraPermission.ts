import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import type { CameraPermission } from '@/device/Device'
import { useDevice } from '@/device/DeviceContext'

interface CameraPermissionState {
  permission: CameraPermission
  requestPermission: () => Promise<void>
}

/** Requests the camera on first use, and rechecks when the user returns from the system settings. */
export const useCameraPermission = (): CameraPermissionState => {
  const { scanner } = useDevice()
  const [permission, setPermission] = useState<CameraPermission>('undetermined')

  useEffect(() => {
    void scanner
      .getPermission()
      .then((current) => (current === 'undetermined' ? scanner.requestPermission() : current))
      .then(setPermission)

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void scanner.getPermission().then(setPermission)
      }
    })
    return () => subscription.remove()
  }, [scanner])

  return { permission, requestPermission: async () => setPermission(await scanner.requestPermission()) }
}
