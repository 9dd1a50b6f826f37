import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { photos } from '@/device/native/photos'
import { configureApiClient } from '@/services/axiosInstance'
import { uploadPhoto } from '@/services/RegistrationService'
import { useSessionStore } from '@/stores/sessionStore'

// The build that Metro bundles. It selects its XHR adapter if XMLHttpRequest exists on import.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default
  return jest.requireActual('axios/dist/browser/axios.cjs')
})
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
    }
    get name() {
      return this.uri.split('/').at(-1)
    }
    create() {}
    delete() {
      mockDeleteFile(this.uri)
    }
    move(directory: Entry) {
      this.uri = `${directory.uri}/${this.name}`
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } }
})
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: { sendRequest: jest.fn(), addListener: () => ({ remove: jest.fn() }) },
}))

const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default
const resize = jest.fn()
const release = jest.fn()
const mockDeleteFile = jest.fn()

const buildPickerResult = (width = 4000, height = 3000): ImagePicker.ImagePickerResult => ({
  canceled: false,
  assets: [{ uri: 'file:///cache/original.heic', width, height }],
})

const setCameraGranted = (granted: boolean) =>
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.PermissionResponse)

beforeEach(() => {
  setCameraGranted(true)
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(buildPickerResult())
  const image = { release, saveAsync: async () => ({ uri: 'file:///cache/shrunk.jpg' }) }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, release, renderAsync: async () => image } as never)
})

it('passes a picked photo to the native network layer as a multipart file part', async () => {
  configureApiClient('https://api.example.com')
  useSessionStore.setState({ token: 'token' })
  const nativeRequest = new Promise<unknown[]>((resolve) =>
    networking.sendRequest.mockImplementation((...args: unknown[]) => resolve(args)),
  )
  expect(await photos.pickPhoto('camera')).toEqual({ status: 'picked', fileName: 'shrunk.jpg' })

  const body = await photos.buildUploadBody('shrunk.jpg')
  const upload = uploadPhoto('vehicle-1', body, { signal: new AbortController().signal, onProgress: jest.fn() })
  await Promise.race([nativeRequest, upload])

  const [method, , url, headers, sentBody] = await nativeRequest
  const convertRequestBody = jest.requireActual('react-native/Libraries/Network/convertRequestBody').default
  expect(`${method} ${url}`).toBe('POST https://api.example.com/vehicles/vehicle-1/photos')
  // The native layer adds Content-Type with its boundary; Android refuses any non-multipart value.
  expect(headers).toEqual({ accept: expect.any(String), authorization: 'Bearer token' })
  expect(convertRequestBody(sentBody).formData).toMatchObject([
    {
      uri: 'file:///documents/draft-photos/shrunk.jpg',
      headers: { 'content-disposition': 'form-data; name="file"; filename="shrunk.jpg"', 'content-type': 'image/jpeg' },
    },
  ])
})

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1200, 900, []],
])('limits the longer edge of a %i × %i photo to 1,600 pixels', async (width, height, expectedCalls) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(buildPickerResult(width, height))

  await photos.pickPhoto('library')

  expect(resize.mock.calls).toEqual(expectedCalls)
})

it('deletes the picker’s full-size copy', async () => {
  await photos.pickPhoto('camera')

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/original.heic']])
})

it('releases the manipulation context and its image', async () => {
  await photos.pickPhoto('camera')

  expect(release).toHaveBeenCalledTimes(2)
})

it('reports a denied camera', async () => {
  setCameraGranted(false)

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' })
})

it('reports a cancelled picker', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'cancelled' })
})

it.each([
  ['a photo', buildPickerResult(), 'shrunk.jpg'],
  ['an error', { code: 'ERR_PICKER', message: 'failed' }, null],
  ['nothing', null, null],
])('recovers a pending result that holds %s', async (_name, result, expectedFileName) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result)

  expect(await photos.recoverPendingPhoto()).toBe(expectedFileName)
})
