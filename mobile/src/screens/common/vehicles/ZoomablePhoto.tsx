import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fitContainer, type Size } from 'react-native-zoom-toolkit'

import AuthenticatedImage from '@/components/vehicles/AuthenticatedImage'

interface ZoomablePhotoProps {
  photoUrl: string
  label: string
  containerSize: Size<number>
  onError: () => void
}

/** Takes the photo's own proportions, because the gallery limits panning to the bounds of its item. */
const ZoomablePhoto = ({ photoUrl, label, containerSize, onError }: ZoomablePhotoProps): ReactNode => {
  const [aspectRatio, setAspectRatio] = useState(1)
  const imageProps = {
    photoUrl,
    style: StyleSheet.absoluteFill,
    onLoad: ({ source }: { source: Size<number> }) => setAspectRatio(source.width / source.height),
  }

  return (
    <View style={fitContainer(aspectRatio, containerSize)}>
      <AuthenticatedImage {...imageProps} size="thumbnail" accessibilityLabel="" />
      {/* Downscaling to the view's size would discard the detail that zooming is for. */}
      <AuthenticatedImage
        {...imageProps}
        size="full"
        allowDownscaling={false}
        accessible
        accessibilityLabel={label}
        onError={onError}
      />
    </View>
  )
}

export default ZoomablePhoto
