import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import SectionTitle from '@/components/SectionTitle'
import type { PhotoSource } from '@/device/Device'
import { useDevice } from '@/device/DeviceContext'
import type { PhotoEditor } from '@/hooks/usePhotoEditor'
import { t } from '@/lang/i18n'
import type { UploadProgress } from '@/services/photoSync'
import { spacing } from '@/theme/layout'
import { getPhotoKey, MAX_PHOTO_COUNT } from '@/utils/formPhotos'

import AddPhotoTile from './AddPhotoTile'
import PhotoTile from './PhotoTile'

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library']

interface PhotoFieldProps {
  editor: PhotoEditor
  progress: UploadProgress | null
}

const PhotoField = ({ editor, progress }: PhotoFieldProps): ReactNode => {
  const { openSettings } = useDevice()
  const photoCount = editor.visiblePhotos.length

  return (
    <>
      <SectionTitle title={t('registration.photos.title', { count: photoCount, maxCount: MAX_PHOTO_COUNT })} />
      <View style={styles.row}>
        {editor.visiblePhotos.map((photo, index) => (
          <View key={getPhotoKey(photo)} style={styles.cell}>
            <PhotoTile
              photo={photo}
              number={index + 1}
              uploadFraction={progress?.fileName === photo.fileName ? progress?.fraction : undefined}
              onRemove={() => editor.confirmRemoval(photo)}
            />
          </View>
        ))}
        {photoCount < MAX_PHOTO_COUNT &&
          PHOTO_SOURCES.map((source) => (
            <View key={source} style={styles.cell}>
              <AddPhotoTile source={source} isBusy={editor.isPicking} onPress={() => editor.addPhoto(source)} />
            </View>
          ))}
      </View>
      {editor.isCameraDenied && (
        <Banner
          tone="error"
          icon="camera-off-outline"
          text={t('registration.photos.cameraDenied')}
          action={{ label: t('registration.photos.settings'), onPress: openSettings }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 88 },
})

export default PhotoField
