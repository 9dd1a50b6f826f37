import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'

import type { FillSubmission } from './useFillSubmission'

interface FillNoticeProps {
  submission: FillSubmission
}

/** The most important reason why the fill cannot be recorded as shown, if there is one. */
const FillNotice = ({ submission: { context, error, isUnconfirmed, hasNewPrice } }: FillNoticeProps): ReactNode => {
  if (context.item.vehicle.status === 'suspended') {
    return <Banner tone="error" text={t('fill.vehicle.suspended')} />
  }
  if (error) {
    return (
      <>
        <Banner tone="error" text={getErrorText(error)} />
        {isUnconfirmed && (
          <Text variant="small" color="textMuted">
            {t('fill.unconfirmed.hint')}
          </Text>
        )}
      </>
    )
  }
  if (!context.isQueued) {
    return <Banner tone="warning" text={t('fill.vehicle.departed')} isAnnounced />
  }
  return hasNewPrice && <Banner tone="warning" text={t('errors.price_changed')} isAnnounced />
}

export default FillNotice
