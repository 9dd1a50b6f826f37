import { type ReactNode, useState } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FloatingButton from '@/components/FloatingButton'
import HandoverRow from '@/components/handovers/HandoverRow'
import NoHandoversView from '@/components/handovers/NoHandoversView'
import PendingHandoverSheet from '@/components/handovers/PendingHandoverSheet'
import LocationFilterChip from '@/components/LocationFilterChip'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import { useHandoverList } from '@/hooks/useHandovers'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import { formatDayHeading, formatTime } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const HandoversScreen = ({ navigation, route }: HomeScreenProps<'Handovers'>): ReactNode => {
  const [locationId, setLocationId] = useState<string>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isShort = route.params?.isShort ?? false
  const isFiltered = isShort || locationId !== undefined
  const query = useHandoverList({ locationId, shortOnly: isShort }, { isPersisted: !isFiltered })

  return (
    <Screen title={t('common.destinations.handovers')}>
      <PagedList
        query={query}
        errorTitle={t('handovers.listError')}
        isFiltered={isFiltered}
        toolbar={
          <ChipRow>
            <Chip
              role="checkbox"
              label={t('handovers.shortFilter')}
              icon={isShort ? 'check' : undefined}
              isSelected={isShort}
              onPress={() => navigation.setParams({ isShort: !isShort })}
            />
            <LocationFilterChip locationId={locationId} onChange={setLocationId} />
          </ChipRow>
        }
        emptyState={<NoHandoversView />}
        getSectionTitle={(handover) => formatDayHeading(handover.at, handover.timeZone)}
        renderRow={(handover) => (
          <HandoverRow
            handover={handover}
            title={handover.fillerName}
            subtitle={joinDetails(handover.locationName, formatTime(handover.at, handover.timeZone))}
          />
        )}
      />
      <FloatingButton icon="cash-multiple" label={t('handovers.count.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PendingHandoverSheet
          locationId={locationId}
          onSelect={(filler) => {
            setIsSheetOpen(false)
            navigation.navigate('CashCount', filler)
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  )
}

export default HandoversScreen
