import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import { t } from '@/lang/i18n'
import type { VehicleType } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { radius } from '@/theme/layout'

import AuthenticatedImage from './AuthenticatedImage'

export const VEHICLE_TYPE_ICONS: Record<VehicleType, IconName> = {
  car: 'car-side',
  tricycle: 'rickshaw',
  bus: 'bus-side',
  truck: 'truck',
  other: 'van-utility',
}

interface VehiclePhotoProps {
  vehicle: { regNumber: string; type: VehicleType }
  /** A path on the API. Without one, or while it loads, the icon of the vehicle's type shows. */
  photoUrl: string | null | undefined
  size?: 'thumbnail' | 'full'
  style?: StyleProp<ViewStyle>
}

const VehiclePhoto = ({ vehicle, photoUrl, size = 'thumbnail', style }: VehiclePhotoProps): ReactNode => (
  <View style={[styles.frame, styles[size], { backgroundColor: useColors().neutralContainer }, style]}>
    <Icon name={VEHICLE_TYPE_ICONS[vehicle.type]} color="outline" size={size === 'full' ? 96 : 30} />
    {/* The thumbnail also stands in for the full photo, which is slow on a weak network. */}
    {photoUrl ? (
      <AuthenticatedImage photoUrl={photoUrl} size="thumbnail" accessibilityLabel="" style={StyleSheet.absoluteFill} />
    ) : null}
    {photoUrl && size === 'full' ? (
      <AuthenticatedImage
        photoUrl={photoUrl}
        size="full"
        accessible
        accessibilityLabel={t('common.vehiclePhoto', { regNumber: vehicle.regNumber })}
        style={StyleSheet.absoluteFill}
      />
    ) : null}
  </View>
)

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: 72, height: 56, borderRadius: radius.control },
  full: { width: '100%', aspectRatio: 3 / 2 },
})

export default VehiclePhoto
