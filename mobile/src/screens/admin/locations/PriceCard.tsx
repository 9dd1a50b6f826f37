import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { LocationDetail } from '@/services/generated'
import { formatDateTime, formatRecentTime } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

import { usePriceCancellation } from './usePriceCancellation'

interface PriceCardProps {
  location: LocationDetail
}

const PriceCard = ({ location: { id, timeZone, currentPrice, scheduledPrices } }: PriceCardProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const cancelPrice = usePriceCancellation()
  const openPriceForm = (): void => navigation.navigate('PriceForm', { locationId: id })

  const scheduledBanners = scheduledPrices.map((price) => (
    <Banner
      key={price.id}
      tone="info"
      icon="calendar-clock"
      text={t('locations.price.scheduled', {
        price: formatMoney(price.pricePerKgMinor, currency),
        time: formatRecentTime(price.effectiveFrom, timeZone),
      })}
      action={{ label: t('common.cancel'), onPress: () => cancelPrice(price) }}
    />
  ))

  return currentPrice ? (
    <AmountCard
      label={t('locations.price.label')}
      amount={currentPrice.pricePerKgMinor}
      caption={t('locations.price.since', { time: formatDateTime(currentPrice.effectiveFrom, timeZone) })}
      action={{
        label: t('locations.price.change'),
        accessibilityLabel: t('locations.price.changeTitle'),
        onPress: openPriceForm,
      }}
    >
      {scheduledBanners}
    </AmountCard>
  ) : (
    <AmountCard
      label={t('locations.price.label')}
      amount={t('locations.price.notSet')}
      amountColor="warning"
      caption={t('locations.price.notSetNotice')}
    >
      {scheduledBanners}
      <Button label={t('locations.price.setTitle')} onPress={openPriceForm} />
    </AmountCard>
  )
}

export default PriceCard
