import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { t } from '@/lang/i18n'
import { getErrorCode, getErrorText } from '@/services/ApiError'

import Button from './Button'
import StateView from './StateView'

interface ErrorViewProps {
  title: string
  error: unknown
  onRetry: () => unknown
}

const ErrorView = ({ title, error, onRetry }: ErrorViewProps): ReactNode => {
  useAnnouncement(title)
  const isPermanent = ['not_found', 'forbidden'].includes(getErrorCode(error))

  return (
    <StateView icon="cloud-alert-outline" tone="error" title={title} message={getErrorText(error)}>
      {!isPermanent && <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />}
    </StateView>
  )
}

export default ErrorView
