import { Image, type ImageProps } from 'expo-image'
import { type ReactNode, useMemo } from 'react'

import { client } from '@/services/generated/client.gen'
import { getAuthHeaders } from '@/services/SessionService'

interface AuthenticatedImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the API, which serves photos only to signed-in staff. */
  photoUrl: string
  size: 'thumbnail' | 'full'
}

const AuthenticatedImage = ({ photoUrl, size, ...props }: AuthenticatedImageProps): ReactNode => {
  const source = useMemo(
    () => ({ uri: client.buildUrl({ url: photoUrl, query: { size } }), headers: getAuthHeaders() }),
    [photoUrl, size],
  )

  return <Image source={source} recyclingKey={photoUrl} {...props} />
}

export default AuthenticatedImage
