import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Card from '@/components/Card'
import StackedBar from '@/components/charts/StackedBar'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { SalesTotals } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'
import { formatMoney } from '@/utils/money'
import { formatSalesVolume, sumSales } from '@/utils/salesFigures'
import { joinDetails } from '@/utils/text'

const COLLAPSED_ROW_COUNT = 3

interface BreakdownRow {
  id: string
  name: string
  locationName?: string
  totals: SalesTotals
}

interface BreakdownCardProps {
  title: string
  /** Ordered by amount, largest first. */
  rows: BreakdownRow[]
}

const BreakdownCard = ({ title, rows }: BreakdownCardProps): ReactNode => {
  const currency = useCurrency()
  const [isExpanded, setIsExpanded] = useState(false)
  const totalMinor = sumSales(rows.map(({ totals }) => totals)).amountMinor
  const toggleLabel = isExpanded ? t('reports.showFewer') : t('reports.showAll', { count: rows.length })

  const renderRow = ({ id, name, locationName, totals }: BreakdownRow): ReactNode => (
    <View key={id} accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="secondary" weight="medium" style={layout.shrink}>
          {name}
        </Text>
        <Text variant="label" align="right" tabular style={styles.amount}>
          {formatMoney(totals.amountMinor, currency)}
        </Text>
      </View>
      <StackedBar
        height={6}
        segments={[
          { value: totals.amountMinor, color: 'brand' },
          { value: totalMinor - totals.amountMinor, color: 'neutralContainer' },
        ]}
      />
      <Text variant="small" color="textMuted">
        {joinDetails(locationName, formatSalesVolume(totals))}
      </Text>
    </View>
  )

  return (
    <Card role="group" aria-label={title} style={layout.stack}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={toggleLabel}
          accessibilityLabel={joinDetails(toggleLabel, title)}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  amount: { flexGrow: 1 },
  toggle: { marginVertical: -spacing.md },
})

export default BreakdownCard
