import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import type { Photos } from '@/device/Device'

declare global {
  interface FormData {
    /** React Native reads the part's content from `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void
  }
}

const MAX_EDGE_PIXELS = 1600
const JPEG_QUALITY = 0.7

const getPhotoDirectory = (): Directory => new Directory(Paths.document, 'draft-photos')

const getPhotoFile = (fileName: string): File => new File(getPhotoDirectory(), fileName)

const storePhoto = async ({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS })
  }
  const image = await context.renderAsync()
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  // The decoded bitmaps are native memory, which would otherwise be held until a garbage collection.
  context.release()
  image.release()
  // The picker's copy has the original metadata, and would outlive the draft.
  new File(uri).delete()

  // The result is in the cache directory, which the system may empty at any time.
  const file = new File(savedImage.uri)
  const directory = getPhotoDirectory()
  directory.create({ idempotent: true })
  await file.move(directory)
  return file.name
}

export const photos: Photos = {
  pickPhoto: async (source) => {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' }
    }
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
    return asset ? { status: 'picked', fileName: await storePhoto(asset) } : { status: 'cancelled' }
  },
  recoverPendingPhoto: async () => {
    const result = await ImagePicker.getPendingResultAsync()
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined
    return asset ? storePhoto(asset) : null
  },
  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
  buildUploadBody: (fileName) => {
    const body = new FormData()
    body.append('file', { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' })
    return Promise.resolve(body)
  },
  deletePhoto: (fileName) => {
    const file = getPhotoFile(fileName)
    if (file.exists) {
      file.delete()
    }
  },
}
