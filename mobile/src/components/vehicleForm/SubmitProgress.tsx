import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { t } from '@/lang/i18n'
import type { UploadProgress } from '@/services/photoSync'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'
import type { FormPhoto } from '@/utils/formPhotos'

interface SubmitProgressProps {
  photos: FormPhoto[]
  progress: UploadProgress | null
}

/** One bar for the whole submission: the details are its first step, and each new photo is another. */
const SubmitProgress = ({ photos, progress }: SubmitProgressProps): ReactNode => {
  const colors = useColors()
  const fileNames = photos.flatMap(({ fileName }) => fileName ?? [])
  const photoNumber = progress ? fileNames.indexOf(progress.fileName) + 1 : 0
  const percentage = Math.round((100 * (photoNumber + (progress?.fraction ?? 0))) / (fileNames.length + 1))
  const text = progress
    ? t('registration.progress.photo', { number: photoNumber, count: fileNames.length })
    : t('registration.progress.details')
  useAnnouncement(text)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <Text variant="secondary" weight="medium" color="textMuted">
        {text}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.neutralContainer }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.brand }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  bar: { height: 6, borderRadius: radius.pill },
})

export default SubmitProgress
