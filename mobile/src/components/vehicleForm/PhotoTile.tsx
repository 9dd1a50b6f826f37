import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Sheet from '@/components/Sheet'
import StatusPill from '@/components/StatusPill'
import Touchable from '@/components/Touchable'
import { i18n, t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'
import type { FormPhoto } from '@/utils/formPhotos'

import FormPhotoImage from './FormPhotoImage'

interface PhotoTileProps {
  photo: FormPhoto
  /** Counts from 1. */
  number: number
  /** From 0 to 1 while this photo uploads. */
  uploadFraction: number | undefined
  onRemove: () => void
}

const PhotoTile = ({ photo, number, uploadFraction, onRemove }: PhotoTileProps): ReactNode => {
  const colors = useColors()
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)

  return (
    <View style={[styles.tile, { backgroundColor: colors.neutralContainer }]}>
      <Touchable
        aria-label={t('registration.photos.view', { number })}
        onPress={() => setIsPreviewOpen(true)}
        style={layout.fill}
      >
        <FormPhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      </Touchable>
      <Touchable
        aria-label={t('registration.photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.removeIcon, { backgroundColor: colors.header }]}>
          <Icon name="close" color="onHeader" size={16} />
        </View>
      </Touchable>
      <View style={styles.status}>
        {uploadFraction !== undefined && !photo.url && (
          <StatusPill
            tone="info"
            icon="arrow-up"
            label={i18n.numberToPercentage(uploadFraction * 100, { precision: 0 })}
          />
        )}
        {photo.fileName && photo.url ? (
          <StatusPill tone="success" icon="check" label={t('registration.photos.sent')} />
        ) : null}
      </View>
      {isPreviewOpen && (
        <Sheet title={t('registration.photos.name', { number })} onClose={() => setIsPreviewOpen(false)}>
          <FormPhotoImage
            photo={photo}
            size="full"
            contentFit="contain"
            style={[styles.preview, { backgroundColor: colors.header }]}
          />
          <Button variant="outlined" label={t('common.close')} onPress={() => setIsPreviewOpen(false)} />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.control, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  status: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, pointerEvents: 'none' },
  preview: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
})

export default PhotoTile
