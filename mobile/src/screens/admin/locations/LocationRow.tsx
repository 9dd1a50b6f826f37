import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import IconCircle from '@/components/IconCircle'
import ListRow from '@/components/ListRow'
import StatusPill from '@/components/StatusPill'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { LocationListItem } from '@/services/generated'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

import ActivePill from './ActivePill'

interface LocationRowProps {
  location: LocationListItem
}

const LocationRow = ({ location }: LocationRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()

  const price =
    location.pricePerKgMinor === null ? (
      <StatusPill tone="warning" label={t('locations.statuses.noPrice')} />
    ) : (
      <Text variant="label" tabular>
        {t('common.perKilogram', { price: formatMoney(location.pricePerKgMinor, currency) })}
      </Text>
    )

  return (
    <ListRow
      title={location.name}
      subtitle={joinDetails(location.code, t('locations.armCount', { count: location.armCount }))}
      leading={<IconCircle icon="map-marker-outline" tone={location.active ? 'primary' : 'neutral'} />}
      trailing={location.active ? price : <ActivePill isActive={false} />}
      onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
    />
  )
}

export default LocationRow
