import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'
import Text from '@/components/Text'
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
        <ListRow
          key={`${locationId}:${fillerId}`}
          title={pending.fillerName}
          subtitle={joinDetails(
            t('handovers.fillCount', { count: pending.fillCount }),
            showsLocation
              ? pending.locationName
              : t('handovers.since', { time: formatRecentTime(pending.firstFillAt, pending.timeZone) }),
          )}
          trailing={
            <Text variant="strong" tabular>
              {formatMoney(pending.expectedMinor, currency)}
            </Text>
          }
          hasChevron
          onPress={() => onSelect({ fillerId, locationId })}
        />
      ))}
    </RowGroup>
  )
}

export default PendingHandoverRows
