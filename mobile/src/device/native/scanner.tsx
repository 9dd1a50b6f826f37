import { Camera, CameraView, type PermissionResponse, PermissionStatus } from 'expo-camera'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { CameraPermission, CameraPreviewProps, Scanner } from '@/device/Device'

const CameraPreview = ({ isTorchOn, onCodeScanned }: CameraPreviewProps): ReactNode => (
  <CameraView
    style={StyleSheet.absoluteFill}
    enableTorch={isTorchOn}
    barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
    onBarcodeScanned={({ data }) => onCodeScanned(data)}
  />
)

const convertPermission = ({ status, canAskAgain }: PermissionResponse): CameraPermission =>
  status === PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status

export const scanner: Scanner = {
  CameraPreview,
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
}
