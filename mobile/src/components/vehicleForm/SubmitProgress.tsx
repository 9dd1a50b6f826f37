import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { t } from '@/lang/i18n'
import type { UploadProgress } from '@/services/photoSync'
import { spacing } from '@/theme/layout'
import type { FormPhoto } from '@/utils/formPhotos'

interface SubmitProgressProps {
  photos: FormPhoto[]
  progress: UploadProgress | null
}

/** One bar for the whole submission: the details are its first step, and each new photo is another. */
const SubmitProgress = ({ photos, progress }: SubmitProgressProps): ReactNode => {
  const fileNames = photos.flatMap(({ fileName }) => fileName ?? [])
  const photoNumber = progress ? fileNames.indexOf(progress.fileName) + 1 : 0
  const fraction = (photoNumber + (progress?.fraction ?? 0)) / (fileNames.length + 1)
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
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <Text variant="secondary" weight="medium" color="textMuted">
        {text}
      </Text>
      <ProgressBar fraction={fraction} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
})

export default SubmitProgress
