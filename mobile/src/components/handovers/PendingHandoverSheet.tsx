import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import Sheet from '@/components/Sheet'
import { usePendingHandovers } from '@/hooks/useHandovers'
import { t } from '@/lang/i18n'
import type { StackParamList } from '@/navigation/routes'

import PendingHandoverRows from './PendingHandoverRows'
import PendingHandoversView from './PendingHandoversView'

interface PendingHandoverSheetProps {
  locationId: string | undefined
  onSelect: (filler: StackParamList['CashCount']) => void
  onClose: () => void
}

const PendingHandoverSheet = ({ locationId, onSelect, onClose }: PendingHandoverSheetProps): ReactNode => (
  <Sheet title={t('handovers.pending.chooseFiller')} onClose={onClose}>
    <PendingHandoversView query={usePendingHandovers(locationId)}>
      {(pendingHandovers) =>
        pendingHandovers.length > 0 ? (
          <PendingHandoverRows pendingHandovers={pendingHandovers} showsLocation onSelect={onSelect} />
        ) : (
          <Banner tone="success" text={t('handovers.pending.fillerCount', { count: 0 })} />
        )
      }
    </PendingHandoversView>
  </Sheet>
)

export default PendingHandoverSheet
