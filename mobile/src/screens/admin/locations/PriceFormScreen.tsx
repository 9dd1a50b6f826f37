import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useLocation } from '@/hooks/useLocations'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import PriceForm from './PriceForm'

const PriceFormScreen = ({ route }: StackScreenProps<'PriceForm'>): ReactNode => {
  const query = useLocation(route.params.locationId)
  const isFirstPrice = query.data?.currentPrice === null

  return (
    <Screen
      title={t(isFirstPrice ? 'locations.price.setTitle' : 'locations.price.changeTitle')}
      subtitle={query.data?.name}
    >
      <QueryView query={query} errorTitle={t('locations.detailLoadError')}>
        {(location) => <PriceForm location={location} />}
      </QueryView>
    </Screen>
  )
}

export default PriceFormScreen
