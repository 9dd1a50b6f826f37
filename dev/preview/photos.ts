import { Asset } from 'expo-asset'

import type { Photos } from '@/device/Device'

import { scanner } from './scanner'
import carBlue from '../sample-vehicles/car-blue.jpg'
import carRed from '../sample-vehicles/car-red.jpg'
import carSilver from '../sample-vehicles/car-silver.jpg'

const SAMPLE_PHOTOS = [carSilver, carBlue, carRed]
let pickCount = 0

const getStorageKey = (fileName: string): string => `preview.photo.${fileName}`

const getPhotoUri = (fileName: string): string => localStorage.getItem(getStorageKey(fileName)) ?? ''

/** Both the camera and the library yield the next sample picture. */
export const photos: Photos = {
  pickPhoto: async (source) => {
    if (source === 'camera' && (await scanner.getPermission()) !== 'granted') {
      return { status: 'denied' }
    }
    const fileName = `${crypto.randomUUID()}.jpg`
    const sample = SAMPLE_PHOTOS[pickCount++ % SAMPLE_PHOTOS.length] ?? carSilver
    localStorage.setItem(getStorageKey(fileName), Asset.fromModule(sample).uri)
    return { status: 'picked', fileName }
  },
  recoverPendingPhoto: () => Promise.resolve(null),
  getPhotoUri,
  buildUploadBody: async (fileName) => {
    const response = await fetch(getPhotoUri(fileName))
    const body = new FormData()
    body.append('file', await response.blob(), fileName)
    return body
  },
  deletePhoto: (fileName) => localStorage.removeItem(getStorageKey(fileName)),
}
