import type { ReactNode } from 'react'

import HandoverRow from '@/components/handovers/HandoverRow'
import LocationCashList from '@/components/handovers/LocationCashList'
import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import { formatRecentTime } from '@/utils/dates'
import { capitalizeText } from '@/utils/text'

import MyCashCard from './MyCashCard'

const MyCashScreen = (): ReactNode => (
  <Screen title={t('common.destinations.myCash')} showsLocation>
    <LocationCashList
      renderPending={([pending]) => <MyCashCard pending={pending} />}
      renderRow={(handover) => (
        <HandoverRow
          handover={handover}
          title={capitalizeText(formatRecentTime(handover.at, handover.timeZone))}
          subtitle={t('handovers.myCash.recipient', { name: handover.byUserName })}
        />
      )}
    />
  </Screen>
)

export default MyCashScreen
