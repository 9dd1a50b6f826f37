import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import ReasonSheet from '@/components/ReasonSheet'
import { t } from '@/lang/i18n'
import { layout } from '@/theme/layout'
import { preventHyphenBreaks } from '@/utils/lineBreaks'

const COMMON_REASONS = [
  t('review.rejection.plateUnreadable'),
  t('review.rejection.detailsMismatch'),
  t('review.rejection.certificateMissing'),
  t('review.rejection.accountIncorrect'),
]

interface ReviewActionsProps {
  regNumber: string
  disabled: boolean
  isSubmitting: boolean
  onApprove: () => void
  onReject: (reason: string) => void
}

const ReviewActions = ({ regNumber, disabled, isSubmitting, onApprove, onReject }: ReviewActionsProps): ReactNode => {
  const [isRejecting, setIsRejecting] = useState(false)
  // The sheet would cover the notice that explains why no decision is possible.
  if (isRejecting && disabled) {
    setIsRejecting(false)
  }

  return (
    <View style={layout.row}>
      <Button
        variant="destructiveOutlined"
        label={t('review.reject')}
        disabled={disabled || isSubmitting}
        onPress={() => setIsRejecting(true)}
        style={styles.reject}
      />
      <Button
        variant="allow"
        icon="check"
        label={t('review.approve')}
        disabled={disabled}
        isBusy={isSubmitting && !isRejecting}
        onPress={onApprove}
        style={styles.approve}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('review.rejection.title', { regNumber: preventHyphenBreaks(regNumber) })}
          subtitle={t('review.rejection.subtitle')}
          commonReasons={COMMON_REASONS}
          submitLabel={t('review.rejection.submit')}
          isSubmitting={isSubmitting}
          onSubmit={onReject}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  reject: { flexGrow: 2, flexShrink: 1 },
  approve: { flexGrow: 3, flexShrink: 1 },
})

export default ReviewActions
