import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import EmptyChart from '@/components/charts/EmptyChart'
import SalesChart from '@/components/charts/SalesChart'
import Divider from '@/components/Divider'
import FittedText from '@/components/FittedText'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { SalesReport } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatShortDate, getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { formatKilograms, formatNumber } from '@/utils/quantity'
import { getSeriesRange } from '@/utils/reportPeriods'

interface ActivitySummaryProps {
  /** The report of one day, which is an earlier day when it comes from the cache. */
  report: SalesReport
  timeZone: string
}

const renderFigure = (label: string, value: string): ReactNode => (
  <View accessible>
    <Text variant="small" color="textMuted">
      {label}
    </Text>
    <Text variant="header">{value}</Text>
  </View>
)

const ActivitySummary = ({ report, timeZone }: ActivitySummaryProps): ReactNode => {
  const currency = useCurrency()
  const { totals, series, vehiclesInsideCount } = report
  const date = getSeriesRange(series).endDate
  const title =
    date === getToday(timeZone)
      ? t('reports.activity.salesToday')
      : t('reports.activity.salesOn', { date: formatShortDate(date) })

  return (
    <>
      <Card role="group" aria-label={title}>
        <View>
          <Text role="heading" variant="secondary" color="textMuted">
            {title}
          </Text>
          <FittedText variant="display">{formatMoney(totals.amountMinor, currency)}</FittedText>
        </View>
        <Divider dashed />
        <View style={styles.figures}>
          {renderFigure(t('reports.activity.quantity'), formatKilograms(totals.quantityKg))}
          {renderFigure(t('reports.activity.fills'), formatNumber(totals.fillCount))}
          {renderFigure(t('reports.activity.inside'), formatNumber(vehiclesInsideCount))}
        </View>
      </Card>
      <Card>
        <Text role="heading" variant="strong">
          {t('reports.activity.fillsByHour')}
        </Text>
        {totals.fillCount > 0 ? (
          <SalesChart label={t('reports.activity.fillsByHour')} series={series} metric="fillCount" />
        ) : (
          <EmptyChart title={t('reports.activity.noFills')} message={t('reports.activity.noFillsHint')} />
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
})

export default ActivitySummary
