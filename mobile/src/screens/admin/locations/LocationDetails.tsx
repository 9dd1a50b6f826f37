import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'
import ScrollContent from '@/components/ScrollContent'
import Spinner from '@/components/Spinner'
import StateView from '@/components/StateView'
import { t } from '@/lang/i18n'
import type { LocationDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'

import DispenserSection from './DispenserSection'
import { listArms, suggestDispenserLabel } from './equipment'
import NameSheet from './NameSheet'
import PriceCard from './PriceCard'
import PrintArmsButton from './PrintArmsButton'
import { useActivation } from './useActivation'

interface LocationDetailsProps {
  location: LocationDetail
  onRefresh: () => Promise<unknown>
}

const LocationDetails = ({ location, onRefresh }: LocationDetailsProps): ReactNode => {
  const navigation = useNavigation()
  const [isAddingDispenser, setIsAddingDispenser] = useState(false)
  const activation = useActivation({
    name: location.name,
    deactivateMessage: t('locations.deactivateMessage'),
    sendUpdate: (body) => LocationService.updateLocation(location.id, body),
  })
  const arms = listArms(location.dispensers)
  const addDispenserProps = { label: t('locations.dispenser.add'), onPress: () => setIsAddingDispenser(true) }

  return (
    <ScrollContent
      onRefresh={onRefresh}
      footer={
        arms.length > 0 && (
          <PrintArmsButton variant="outlined" label={t('locations.arm.printAll')} location={location} arms={arms} />
        )
      }
    >
      {!location.active && (
        <Banner
          tone="warning"
          text={t('locations.inactiveNotice')}
          action={{ label: t('locations.activate'), onPress: activation.activate }}
        />
      )}
      <PriceCard location={location} />
      {location.dispensers.map((dispenser) => (
        <DispenserSection key={dispenser.id} dispenser={dispenser} />
      ))}
      {location.dispensers.length > 0 ? (
        <Button variant="text" icon="plus" {...addDispenserProps} />
      ) : (
        <StateView
          icon="gas-station-outline"
          title={t('locations.dispenser.emptyTitle')}
          message={t('locations.dispenser.emptyMessage')}
        >
          <Button variant={location.currentPrice ? 'primary' : 'outlined'} icon="plus" {...addDispenserProps} />
        </StateView>
      )}
      <RowGroup>
        <ListRow
          title={t('locations.price.history')}
          leading={<Icon name="history" color="textMuted" />}
          hasChevron
          onPress={() => navigation.navigate('PriceHistory', { locationId: location.id })}
        />
        {location.active && (
          <ListRow
            title={t('locations.deactivateLocation')}
            titleColor="error"
            leading={<Icon name="map-marker-off-outline" color="error" />}
            trailing={activation.isPending && <Spinner />}
            onPress={activation.deactivate}
          />
        )}
      </RowGroup>
      {isAddingDispenser && (
        <NameSheet
          title={t('locations.dispenser.add')}
          initialLabel={suggestDispenserLabel(location.dispensers)}
          siblings={location.dispensers}
          sendRequest={(body) => LocationService.createDispenser(location.id, body)}
          onClose={() => setIsAddingDispenser(false)}
        />
      )}
    </ScrollContent>
  )
}

export default LocationDetails
