import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import type { PhotoSource } from '@/device/Device'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

interface AddPhotoTileProps {
  source: PhotoSource
  isBusy: boolean
  onPress: () => void
}

const AddPhotoTile = ({ source, isBusy, onPress }: AddPhotoTileProps): ReactNode => {
  const colors = useColors()
  const label = t(`registration.photos.${source}`)

  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {isBusy ? <Spinner /> : <Icon name={source === 'camera' ? 'camera-outline' : 'image-outline'} />}
      <Text variant="small" weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
})

export default AddPhotoTile
