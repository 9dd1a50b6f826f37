import { type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useCurrency } from '@/hooks/useSession'
import type { SalesBucket } from '@/services/generated'
import { buildChartBars, type ChartBar, hasAxisTick, MAX_LABELLED_BAR_COUNT } from '@/utils/chartBars'
import { formatMoney } from '@/utils/money'
import { formatNumber } from '@/utils/quantity'
import { formatCompactAmount, formatSalesVolume } from '@/utils/salesFigures'
import { joinDetails } from '@/utils/text'

import BarDetails from './BarDetails'
import ChartColumn from './ChartColumn'

interface SalesChartProps {
  /** The chart's name for screen readers, which then read each bar's figures. */
  label: string
  series: SalesBucket[]
  metric: 'amountMinor' | 'fillCount'
}

const SalesChart = ({ label, series, metric }: SalesChartProps): ReactNode => {
  const currency = useCurrency()
  const bars = useMemo(() => buildChartBars(series), [series])
  const [selectedTitle, setSelectedTitle] = useState<string>()
  const selectedIndex = bars.findIndex(({ title }) => title === selectedTitle)
  const selectedBar = bars[selectedIndex]
  const highlightedBar = selectedBar ?? bars.filter(({ fillCount }) => fillCount > 0).at(-1)
  const maxValue = Math.max(1, ...bars.map((bar) => bar[metric]))
  const tallestBar = bars.find((bar) => bar[metric] === maxValue)

  const renderBar = (bar: ChartBar, index: number): ReactNode => {
    const value = bar[metric]
    const valueLabel = metric === 'amountMinor' ? formatCompactAmount(value, currency) : formatNumber(value)
    const defaultColor = value > 0 ? 'brandMuted' : 'border'
    return (
      <ChartColumn
        key={bar.title}
        ratio={value / maxValue}
        color={bar === highlightedBar ? 'brand' : defaultColor}
        valueLabel={bars.length <= MAX_LABELLED_BAR_COUNT || bar === tallestBar ? valueLabel : null}
        axisLabel={hasAxisTick(index, bars.length) ? bar.axisLabel : null}
        description={joinDetails(bar.title, formatMoney(bar.amountMinor, currency), formatSalesVolume(bar))}
        onPress={() => setSelectedTitle(bar === selectedBar ? undefined : bar.title)}
      />
    )
  }

  const selectAdjacentBar = (offset: number): void =>
    setSelectedTitle(bars.at((selectedIndex + offset) % bars.length)?.title)

  return (
    <>
      <View role="group" aria-label={label} style={styles.bars}>
        {bars.map(renderBar)}
      </View>
      {selectedBar && <BarDetails bar={selectedBar} onStep={selectAdjacentBar} />}
    </>
  )
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
})

export default SalesChart
