import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera, type PermissionResponse } from 'expo-camera'

import { scanner } from '@/device/native/scanner'

jest.mock('expo-camera', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}))

describe.each([
  ['getPermission', Camera.getCameraPermissionsAsync],
  ['requestPermission', Camera.requestCameraPermissionsAsync],
] as const)('%s', (methodName, nativeMethod) => {
  it.each([
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'denied', canAskAgain: true, expected: 'denied' },
    { status: 'denied', canAskAgain: false, expected: 'blocked' },
  ])('returns $expected for status=$status and canAskAgain=$canAskAgain', async ({ expected, ...response }) => {
    jest.mocked(nativeMethod).mockResolvedValueOnce(response as PermissionResponse)

    expect(await scanner[methodName]()).toBe(expected)
  })
})

it('reports the text of a scanned code', () => {
  const onCodeScanned = jest.fn()
  render(<scanner.CameraPreview isTorchOn={false} onCodeScanned={onCodeScanned} />)

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: '7K4M-92QD' })

  expect(onCodeScanned).toHaveBeenCalledWith('7K4M-92QD')
})

it('scans QR codes only', () => {
  render(<scanner.CameraPreview isTorchOn={false} onCodeScanned={jest.fn()} />)

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] })
})

it.each([true, false])('passes isTorchOn=%s to the camera', (isTorchOn) => {
  render(<scanner.CameraPreview isTorchOn={isTorchOn} onCodeScanned={jest.fn()} />)

  expect(screen.root).toHaveProp('enableTorch', isTorchOn)
})
