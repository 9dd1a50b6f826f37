import type { ReactNode } from 'react'

import Button from '@/components/Button'
import ListRow from '@/components/ListRow'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import StateView from '@/components/StateView'
import StatusPill from '@/components/StatusPill'
import { useLocation, usePriceHistory } from '@/hooks/useLocations'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { PriceStatus } from '@/services/generated'
import type { Tone } from '@/theme/colors'
import { formatDateTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

const TONES: Record<PriceStatus, Tone> = {
  scheduled: 'info',
  current: 'success',
  superseded: 'neutral',
  cancelled: 'error',
}

const PriceHistoryScreen = ({ navigation, route }: StackScreenProps<'PriceHistory'>): ReactNode => {
  const currency = useCurrency()
  const { data: location } = useLocation(route.params.locationId)
  const query = usePriceHistory(route.params.locationId)

  return (
    <Screen title={t('locations.price.history')} subtitle={location?.name}>
      <PagedList
        query={query}
        errorTitle={t('locations.price.historyLoadError')}
        emptyState={
          <StateView
            icon="tag-outline"
            title={t('locations.price.historyEmptyTitle')}
            message={t('locations.price.notSetNotice')}
          >
            <Button
              label={t('locations.price.setTitle')}
              onPress={() => navigation.navigate('PriceForm', route.params)}
            />
          </StateView>
        }
        renderRow={(price) => (
          <ListRow
            title={t('common.perKilogram', { price: formatMoney(price.pricePerKgMinor, currency) })}
            subtitle={t('locations.price.historyDetails', {
              time: formatDateTime(price.effectiveFrom, price.timeZone),
              name: price.createdByName,
            })}
            trailing={<StatusPill label={t(`locations.price.statuses.${price.status}`)} tone={TONES[price.status]} />}
          />
        )}
      />
    </Screen>
  )
}

export default PriceHistoryScreen
