import type { ReactNode } from 'react'

import AmountRow from '@/components/AmountRow'
import RowGroup from '@/components/RowGroup'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackParamList } from '@/navigation/routes'
import type { PendingHandover } from '@/services/generated'
import { formatRecentTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface PendingHandoverRowsProps {
  pendingHandovers: PendingHandover[]
  /** Names each Filler's location instead of the time of their first fill. */
  showsLocation?: boolean
  onSelect: (filler: StackParamList['CashCount']) => void
}

const PendingHandoverRows = ({ pendingHandovers, showsLocation, onSelect }: PendingHandoverRowsProps): ReactNode => {
  const currency = useCurrency()

  return (
    <RowGroup>
      {pendingHandovers.map(({ fillerId, locationId, ...pending }) => (
        <AmountRow
          key={`${locationId}:${fillerId}`}
          title={pending.fillerName}
          subtitle={joinDetails(
            t('handovers.fillCount', { count: pending.fillCount }),
            showsLocation
              ? pending.locationName
              : t('handovers.since', { time: formatRecentTime(pending.firstFillAt, pending.timeZone) }),
          )}
          amountText={formatMoney(pending.expectedMinor, currency)}
          caption={t('handovers.pending.count')}
          captionColor="primary"
          onPress={() => onSelect({ fillerId, locationId })}
        />
      ))}
    </RowGroup>
  )
}

export default PendingHandoverRows
