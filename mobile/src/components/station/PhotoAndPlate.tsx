import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import FittedText from '@/components/FittedText'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import type { ScannedVehicle } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

const MIN_PHOTO_HEIGHT = 96
const MAX_PHOTO_HEIGHT = 240
// The header, a banner, the result heading, the plate and the footer, which stay visible on a short screen.
const RESERVED_HEIGHT = 460

interface PhotoAndPlateProps extends PropsWithChildren {
  vehicle: ScannedVehicle
}

/** The photo and plate that staff compare with the vehicle. The children are its details. */
const PhotoAndPlate = ({ vehicle, children }: PhotoAndPlateProps): ReactNode => {
  const colors = useColors()
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT
  const height = Math.min(Math.max(availableHeight, MIN_PHOTO_HEIGHT), MAX_PHOTO_HEIGHT)

  return (
    <>
      <VehiclePhoto vehicle={vehicle} photoUrl={vehicle.photoUrl} size="full" style={[styles.photo, { height }]} />
      <View style={styles.details}>
        <View style={[styles.plate, { borderColor: colors.text }]}>
          <FittedText variant="hero" align="center">
            {vehicle.regNumber}
          </FittedText>
        </View>
        {children}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 'auto' },
  details: { gap: spacing.sm, padding: spacing.lg },
  plate: { marginBottom: spacing.xs, padding: spacing.xs, borderWidth: 2, borderRadius: radius.control },
})

export default PhotoAndPlate
