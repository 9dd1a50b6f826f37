import { type ReactNode, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit'

import Banner from '@/components/Banner'
import Header from '@/components/Header'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import AuthenticatedImage from '@/components/vehicles/AuthenticatedImage'
import { useBottomInset } from '@/hooks/useBottomInset'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

import ZoomablePhoto from './ZoomablePhoto'

const PhotoViewerScreen = ({ route }: StackScreenProps<'PhotoViewer'>): ReactNode => {
  const { regNumber, photoUrls, initialIndex } = route.params
  const colors = useColors()
  const paddingBottom = useBottomInset()
  const galleryRef = useRef<GalleryRefType>(null)
  const [gallerySize, setGallerySize] = useState<Size<number>>(useWindowDimensions())
  const [currentIndex, setCurrentIndex] = useState(initialIndex)
  const [failedIndexes, setFailedIndexes] = useState<number[]>([])
  const [retryCount, setRetryCount] = useState(0)

  const formatPosition = (index: number): string =>
    t('vehicles.photos.position', { position: index + 1, count: photoUrls.length })

  const reloadPhotos = (): void => {
    setFailedIndexes([])
    setRetryCount(retryCount + 1)
  }

  const renderThumbnail = (photoUrl: string, index: number): ReactNode => (
    <Touchable
      key={photoUrl}
      role="radio"
      aria-checked={index === currentIndex}
      aria-label={formatPosition(index)}
      onPress={() => galleryRef.current?.setIndex(index)}
      style={[styles.thumbnail, { borderColor: index === currentIndex ? colors.brand : colors.headerControl }]}
    >
      <AuthenticatedImage photoUrl={photoUrl} size="thumbnail" accessibilityLabel="" style={layout.fill} />
    </Touchable>
  )

  return (
    <View style={[layout.fill, { paddingBottom, backgroundColor: colors.header }]}>
      <Header title={regNumber} subtitle={formatPosition(currentIndex)} isModal />
      <View style={layout.fill} onLayout={({ nativeEvent }) => setGallerySize(nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photoUrls}
          initialIndex={initialIndex}
          gap={spacing.lg}
          maxScale={4}
          tapOnEdgeToItem={false}
          onIndexChange={setCurrentIndex}
          renderItem={(photoUrl, index) => (
            <ZoomablePhoto
              key={retryCount}
              photoUrl={photoUrl}
              label={formatPosition(index)}
              containerSize={gallerySize}
              onError={() => setFailedIndexes((indexes) => [...indexes, index])}
            />
          )}
        />
      </View>
      <View style={[layout.column, styles.footer]}>
        {failedIndexes.includes(currentIndex) && (
          <Banner
            tone="error"
            text={t('vehicles.photos.loadError')}
            action={{ label: t('common.retry'), onPress: reloadPhotos }}
          />
        )}
        {photoUrls.length > 1 && <View style={[layout.row, styles.thumbnails]}>{photoUrls.map(renderThumbnail)}</View>}
        <Text variant="small" color="onHeaderMuted" align="center">
          {t('vehicles.photos.zoomHint')}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg },
  thumbnails: { justifyContent: 'center' },
  thumbnail: { width: 72, height: size.control, borderWidth: 3, borderRadius: radius.control, overflow: 'hidden' },
})

export default PhotoViewerScreen
