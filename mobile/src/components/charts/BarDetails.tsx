import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'
import type { ChartBar } from '@/utils/chartBars'
import { formatMoney } from '@/utils/money'
import { formatSalesVolume } from '@/utils/salesFigures'

interface BarDetailsProps {
  bar: ChartBar
  onStep: (offset: -1 | 1) => void
}

/** The figures of the selected bar. Its arrows reach bars that are too narrow for a thumb. */
const BarDetails = ({ bar, onStep }: BarDetailsProps): ReactNode => {
  const colors = useColors()
  const currency = useCurrency()

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <IconButton icon="chevron-left" label={t('reports.chart.previous')} onPress={() => onStep(-1)} />
      <View accessible role="status" aria-live="polite" style={layout.fill}>
        <Text variant="small" color="textMuted" align="center">
          {bar.title}
        </Text>
        <Text variant="strong" align="center">
          {formatMoney(bar.amountMinor, currency)}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {formatSalesVolume(bar)}
        </Text>
      </View>
      <IconButton icon="chevron-right" label={t('reports.chart.next')} onPress={() => onStep(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.control },
})

export default BarDetails
