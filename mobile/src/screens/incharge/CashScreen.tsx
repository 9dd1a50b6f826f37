import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import HandoverRow from '@/components/handovers/HandoverRow'
import LocationCashList from '@/components/handovers/LocationCashList'
import PendingHandoverRows from '@/components/handovers/PendingHandoverRows'
import Screen from '@/components/Screen'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import { formatRecentTime } from '@/utils/dates'
import { capitalizeText } from '@/utils/text'

const CashScreen = ({ navigation }: HomeScreenProps<'Cash'>): ReactNode => (
  <Screen title={t('common.destinations.cash')} showsLocation>
    <LocationCashList
      renderPending={(pendingHandovers) => (
        <>
          <AmountCard
            label={t('handovers.pending.total')}
            amount={pendingHandovers.reduce((totalMinor, { expectedMinor }) => totalMinor + expectedMinor, 0)}
            caption={t('handovers.pending.fillerCount', { count: pendingHandovers.length })}
          />
          {pendingHandovers.length > 0 && (
            <>
              <SectionTitle title={t('handovers.pending.title')} />
              <PendingHandoverRows
                pendingHandovers={pendingHandovers}
                onSelect={(filler) => navigation.navigate('CashCount', filler)}
              />
            </>
          )}
        </>
      )}
      renderRow={(handover) => (
        <HandoverRow
          handover={handover}
          title={handover.fillerName}
          subtitle={capitalizeText(formatRecentTime(handover.at, handover.timeZone))}
        />
      )}
    />
  </Screen>
)

export default CashScreen
