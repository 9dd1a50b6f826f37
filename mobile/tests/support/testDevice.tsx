import { randomUUID } from 'node:crypto'

import { View } from 'react-native'

import type { CameraPermission, Device, Photos, Sharing } from '@/device/Device'

const createAsyncMock = () => jest.fn().mockResolvedValue(undefined)

/** A phone whose every function is a `jest.fn`. It keeps its token until the device is discarded. */
export const createTestDevice = (apiUrl: string, cameraPermission: CameraPermission = 'granted') => {
  let storedToken: string | null = null

  const photos: Photos = {
    pickPhoto: jest.fn(async () => ({ status: 'picked', fileName: `${randomUUID()}.jpg` })),
    recoverPendingPhoto: jest.fn(async () => null),
    getPhotoUri: jest.fn((fileName) => `file:///photos/${fileName}`),
    buildUploadBody: jest.fn(async (fileName) => {
      const body = new FormData()
      body.append('file', new Blob([fileName], { type: 'image/jpeg' }), fileName)
      return body
    }),
    deletePhoto: jest.fn(),
  }

  const sharing: Sharing = {
    shareText: createAsyncMock(),
    shareViewImage: createAsyncMock(),
    sharePdf: createAsyncMock(),
    shareDownload: createAsyncMock(),
    printHtml: createAsyncMock(),
    deleteSharedFiles: jest.fn(),
  }

  return jest.mocked<Device>({
    apiUrl,
    photos,
    sharing,
    scanner: {
      CameraPreview: (props) => <View testID="camera" {...props} />,
      getPermission: jest.fn(async () => cameraPermission),
      requestPermission: jest.fn(async () => 'granted'),
    },
    tokenStorage: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (token) => {
        storedToken = token
      }),
    },
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    playHaptics: createAsyncMock(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    openSettings: createAsyncMock(),
    dialPhone: createAsyncMock(),
  })
}

export type TestDevice = ReturnType<typeof createTestDevice>
