import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, spacing } from '@/theme/layout'

const BAR_HEIGHTS = [64, 80, 60, 88, 100, 56, 84]

/** The placeholder for a total and its chart while they load. */
const ChartSkeleton = (): ReactNode => {
  const shape = { backgroundColor: useColors().neutralContainer, borderRadius: 6 }

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={[shape, styles.caption]} />
      <View style={[shape, styles.amount]} />
      <View style={[shape, styles.caption]} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[shape, layout.fill, { height }]} />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  caption: { width: '40%', height: 16 },
  amount: { width: '70%', height: 38 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginVertical: spacing.xl },
})

export default ChartSkeleton
