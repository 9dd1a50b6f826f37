import type { ReactNode } from 'react'
import { View } from 'react-native'

import Card from '@/components/Card'
import EmptyChart from '@/components/charts/EmptyChart'
import SalesChart from '@/components/charts/SalesChart'
import FittedText from '@/components/FittedText'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { SalesReport } from '@/services/generated'
import { layout } from '@/theme/layout'
import { countRangeDays, formatDateRange } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { getSeriesRange } from '@/utils/reportPeriods'
import { calculateChangePercent, formatSalesVolume } from '@/utils/salesFigures'
import { joinDetails } from '@/utils/text'

import ChangePill from './ChangePill'

interface SalesCardProps {
  report: SalesReport
}

const SalesCard = ({ report: { totals, previousTotals, series } }: SalesCardProps): ReactNode => {
  const currency = useCurrency()
  // A cached report may be from an earlier day, so the dates come from the report and not from the clock.
  const range = getSeriesRange(series)
  const changePercent = calculateChangePercent(totals.amountMinor, previousTotals.amountMinor)

  return (
    <Card>
      <View>
        <View style={layout.row}>
          <Text role="heading" variant="secondary" color="textMuted" style={layout.fill}>
            {joinDetails(t('reports.sales'), formatDateRange(range))}
          </Text>
          {changePercent !== null && <ChangePill changePercent={changePercent} />}
        </View>
        <FittedText variant="display">{formatMoney(totals.amountMinor, currency)}</FittedText>
        <Text variant="secondary" color="textMuted">
          {formatSalesVolume(totals)}
        </Text>
      </View>
      {totals.fillCount > 0 ? (
        <SalesChart label={t('reports.chart.salesLabel')} series={series} metric="amountMinor" />
      ) : (
        <EmptyChart title={t('reports.chart.empty')} message={t('reports.chart.emptyHint')} />
      )}
      {changePercent !== null && (
        <Text variant="caption" color="textMuted">
          {t('reports.change.baseline', {
            count: countRangeDays(range),
            amount: formatMoney(previousTotals.amountMinor, currency),
          })}
        </Text>
      )}
    </Card>
  )
}

export default SalesCard
