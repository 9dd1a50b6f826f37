import type { ReactNode } from 'react'

import DetailRow from '@/components/DetailRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { HandoverTotals } from '@/services/generated'
import { zPaymentType } from '@/services/generated/zod.gen'
import { formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

interface SalesTotalsProps {
  totals: HandoverTotals
}

const SalesTotals = ({ totals }: SalesTotalsProps): ReactNode => {
  const currency = useCurrency()
  const gasSold = joinDetails(formatKilograms(totals.quantityKg), t('handovers.fillCount', { count: totals.fillCount }))

  return (
    <>
      <DetailRow label={t('handovers.fields.gasSold')} value={gasSold} />
      {zPaymentType.options.map((paymentType) => (
        <DetailRow
          key={paymentType}
          label={t(`handovers.salesByPayment.${paymentType}`)}
          value={formatMoney(totals[`${paymentType}Minor`], currency)}
        />
      ))}
    </>
  )
}

export default SalesTotals
