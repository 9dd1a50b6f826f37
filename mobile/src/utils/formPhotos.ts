export const MAX_PHOTO_COUNT = 3

/** A photo of a vehicle form. It is on the phone, on the server, or both. */
export interface FormPhoto {
  fileName?: string
  /** The path on the API, once a response has confirmed the upload. */
  url?: string
  /** True from the start of the first upload. Without `url`, the server may or may not have the photo. */
  isUploadStarted?: boolean
  /** A removed photo stays in the list until it is deleted on the server. */
  isRemoved?: boolean
}

export type PhotoListUpdater = (update: (photos: FormPhoto[]) => FormPhoto[]) => unknown

export const getVisiblePhotos = (photos: FormPhoto[]): FormPhoto[] => photos.filter(({ isRemoved }) => !isRemoved)

export const getUnsentFileNames = (photos: FormPhoto[]): string[] =>
  getVisiblePhotos(photos).flatMap(({ fileName, url }) => (fileName && !url ? [fileName] : []))

export const hasPhotoChanges = (photos: FormPhoto[]): boolean => photos.some(({ url, isRemoved }) => !url || isRemoved)

export const getPhotoKey = ({ fileName, url }: FormPhoto): string | undefined => fileName ?? url

export const updatePhoto = (photos: FormPhoto[], target: FormPhoto, changes: FormPhoto): FormPhoto[] =>
  photos.map((photo) => (getPhotoKey(photo) === getPhotoKey(target) ? { ...photo, ...changes } : photo))

export const removePhoto = (photos: FormPhoto[], target: FormPhoto): FormPhoto[] =>
  target.url || target.isUploadStarted
    ? updatePhoto(photos, target, { isRemoved: true })
    : photos.filter(({ fileName }) => fileName !== target.fileName)

/** Returns the `serverUrls` that belong to none of `photos`: another user's uploads, or unconfirmed ones. */
export const getUnknownUrls = (photos: FormPhoto[], serverUrls: string[]): string[] =>
  serverUrls.filter((serverUrl) => !photos.some(({ url }) => url === serverUrl))

/** Returns the `serverUrls` to delete. An unknown one is kept unless the user removed an unconfirmed upload. */
export const getRemovedUrls = (photos: FormPhoto[], serverUrls: string[]): string[] => {
  const removedUrls = photos.filter(({ isRemoved }) => isRemoved).map(({ url }) => url)
  const unconfirmedCount = removedUrls.filter((url) => url === undefined).length
  return [
    ...serverUrls.filter((url) => removedUrls.includes(url)),
    ...getUnknownUrls(photos, serverUrls).slice(0, unconfirmedCount),
  ]
}

/** Applies the user's additions and removals in `photos` to the server's current list. */
export const mergePhotos = (photos: FormPhoto[], serverUrls: string[]): FormPhoto[] => [
  ...serverUrls.map((url) => photos.find((photo) => photo.url === url) ?? { url }),
  ...getVisiblePhotos(photos).filter(({ url }) => !url),
]
