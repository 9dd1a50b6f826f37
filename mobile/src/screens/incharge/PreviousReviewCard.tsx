import type { ReactNode } from 'react'
import { View } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { PreviousReview } from '@/services/generated'
import { formatFieldChange } from '@/utils/fieldChanges'
import { joinDetails } from '@/utils/text'

interface PreviousReviewCardProps {
  review: PreviousReview
}

/** Why a vehicle is pending again, and what changed since it was last reviewed. */
const PreviousReviewCard = ({ review }: PreviousReviewCardProps): ReactNode => {
  const currency = useCurrency()
  const { rejectReason: reason, addedPhotoCount, removedPhotoCount } = review
  const changes = review.changes.map((change) => formatFieldChange(change, currency))
  const photoText = joinDetails(
    addedPhotoCount > 0 && t('review.previousReview.addedPhotos', { count: addedPhotoCount }),
    removedPhotoCount > 0 && t('review.previousReview.removedPhotos', { count: removedPhotoCount }),
  )

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t(reason === null ? 'review.previousReview.approvedTitle' : 'review.previousReview.rejectedTitle')}
      </Text>
      {reason !== null && <Banner tone="warning" icon="history" text={t('review.previousReview.reason', { reason })} />}
      {changes.map(({ label, oldText, newText }) => (
        <View key={label}>
          <DetailRow label={label} value={newText} />
          <Text variant="small" color="textMuted" align="right">
            {t('review.previousReview.oldValue', { value: oldText })}
          </Text>
        </View>
      ))}
      {photoText !== '' && <DetailRow label={t('review.previousReview.photos')} value={photoText} />}
      {changes.length === 0 && photoText === '' && (
        <Text variant="secondary" color="textMuted">
          {t('review.previousReview.unchanged')}
        </Text>
      )}
    </Card>
  )
}

export default PreviousReviewCard
