import type { ReactNode } from 'react'

import Banner from '@/components/Banner'
import { useCurrency } from '@/hooks/useSession'
import type { QueueItem } from '@/services/generated'
import { calculateAmountMinor } from '@/utils/money'
import { PAYMENT_ICONS } from '@/utils/paymentOptions'

import { formatAvailableFunds } from './availableFunds'

interface FundsBannerProps {
  item: QueueItem
  pricePerKgMinor: number
}

/** The funds of the vehicle's account, as a warning if they do not cover a full cylinder. */
const FundsBanner = ({ item: { account, vehicle }, pricePerKgMinor }: FundsBannerProps): ReactNode => {
  const currency = useCurrency()
  if (!account) {
    return null
  }
  const text = formatAvailableFunds(account, { pricePerKgMinor, cylinderKg: vehicle.cylinderKg, currency })

  return account.availableMinor < calculateAmountMinor(vehicle.cylinderKg, pricePerKgMinor) ? (
    <Banner tone="warning" text={text} />
  ) : (
    <Banner tone="info" icon={PAYMENT_ICONS[account.kind]} text={text} />
  )
}

export default FundsBanner
