import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { t } from '@/lang/i18n'
import type { VehicleDetail } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import VehiclePhoto from './VehiclePhoto'

interface PhotoCarouselProps {
  vehicle: VehicleDetail
}

/** Pages through a vehicle's photos. A tap opens the photo full screen. */
const PhotoCarousel = ({ vehicle }: PhotoCarouselProps): ReactNode => {
  const colors = useColors()
  const navigation = useNavigation()
  const [width, setWidth] = useState(0)
  const [currentIndex, setCurrentIndex] = useState(0)
  const { regNumber, photoUrls } = vehicle
  const count = photoUrls.length

  if (count === 0) {
    return (
      <View style={[layout.row, styles.empty, { backgroundColor: colors.neutralContainer }]}>
        <Icon name="image-off-outline" color="neutral" />
        <Text color="neutral">{t('vehicles.photos.none')}</Text>
      </View>
    )
  }
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setCurrentIndex(width && Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((photoUrl, index) => (
          <Touchable
            key={photoUrl}
            aria-label={t('vehicles.photos.open', { position: index + 1, count })}
            onPress={() => navigation.navigate('PhotoViewer', { regNumber, photoUrls, initialIndex: index })}
            style={{ width }}
          >
            <VehiclePhoto vehicle={vehicle} photoUrl={photoUrl} size="full" />
          </Touchable>
        ))}
      </ScrollView>
      <View aria-hidden style={[styles.counter, { backgroundColor: colors.headerControl }]}>
        <Icon name="magnify-plus-outline" color="onHeader" size={16} />
        <Text variant="small" weight="semibold" color="onHeader" tabular>
          {t('vehicles.photos.counter', { position: Math.min(currentIndex + 1, count), count })}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', padding: spacing.xl },
  frame: { width: '100%', aspectRatio: 3 / 2 },
  counter: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
})

export default PhotoCarousel
