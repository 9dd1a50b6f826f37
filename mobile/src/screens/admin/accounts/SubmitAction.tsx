import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { t } from '@/lang/i18n'

interface SubmitActionProps {
  label: string
  mutation: { isPending: boolean; isUnconfirmed: boolean }
  onPress: () => void
}

/** The submit button of a money write. It becomes a retry while the outcome is unknown. */
const SubmitAction = ({ label, mutation: { isPending, isUnconfirmed }, onPress }: SubmitActionProps): ReactNode => (
  <>
    {isUnconfirmed && <Banner tone="warning" text={t('accounts.unconfirmed.notice')} isAnnounced />}
    <Button label={isUnconfirmed ? t('common.tryAgain') : label} isBusy={isPending} onPress={onPress} />
  </>
)

export default SubmitAction
