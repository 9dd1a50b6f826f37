import { Image, type ImageProps } from 'expo-image'
import type { ReactNode } from 'react'

import AuthenticatedImage from '@/components/vehicles/AuthenticatedImage'
import { useDevice } from '@/device/DeviceContext'
import type { FormPhoto } from '@/utils/formPhotos'

interface FormPhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: FormPhoto
  size?: 'thumbnail' | 'full'
}

/** Prefers the file on the phone, which needs no connection. */
const FormPhotoImage = ({ photo: { fileName, url }, size = 'thumbnail', ...props }: FormPhotoImageProps): ReactNode => {
  const { photos } = useDevice()

  if (fileName) {
    return <Image source={photos.getPhotoUri(fileName)} accessibilityLabel="" {...props} />
  }
  return url ? <AuthenticatedImage photoUrl={url} size={size} accessibilityLabel="" {...props} /> : null
}

export default FormPhotoImage
