import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { t } from '@/lang/i18n'
import { getErrorText } from '@/services/ApiError'

import Button from './Button'
import StateView from './StateView'

interface ErrorViewProps {
  title: string
  error: unknown
  onRetry: () => unknown
}

const ErrorView = ({ title, error, onRetry }: ErrorViewProps): ReactNode => {
  useAnnouncement(title)

  return (
    <StateView icon="cloud-alert-outline" tone="error" title={title} message={getErrorText(error)}>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </StateView>
  )
}

export default ErrorView
