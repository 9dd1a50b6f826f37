import type { ReactNode } from 'react'

import type { IdempotentSubmission } from '@/hooks/useIdempotentForm'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'

import Banner from './Banner'
import Button, { type ButtonProps } from './Button'

const buildNotice = (error: Error | null): string =>
  error ? `${getErrorText(error)}\n${t('common.unconfirmed.notice')}` : t('common.unconfirmed.notice')

interface IdempotentSubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: IdempotentSubmission
}

/** The submit button of a money write. It becomes a retry, under a notice, while the outcome is unknown. */
const IdempotentSubmitButton = ({ label, variant, submission }: IdempotentSubmitButtonProps): ReactNode => (
  <>
    {submission.isUnconfirmed && <Banner tone="warning" text={buildNotice(submission.error)} isAnnounced />}
    <Button
      variant={variant}
      label={submission.isUnconfirmed ? t('common.tryAgain') : label}
      isBusy={submission.isPending}
      onPress={submission.submitForm}
    />
  </>
)

export default IdempotentSubmitButton
