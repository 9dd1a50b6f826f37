import type { ReactNode } from 'react'

import StateView from '@/components/StateView'
import { t } from '@/lang/i18n'

const NoHandoversView = (): ReactNode => (
  <StateView icon="cash-multiple" title={t('handovers.emptyTitle')} message={t('handovers.emptyMessage')} />
)

export default NoHandoversView
