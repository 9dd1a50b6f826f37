import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

interface EmptyChartProps {
  title: string
  message: string
}

const EmptyChart = ({ title, message }: EmptyChartProps): ReactNode => (
  <View style={[styles.panel, { backgroundColor: useColors().background }]}>
    <Icon name="chart-bar" color="textMuted" size={28} />
    <Text variant="strong" align="center">
      {title}
    </Text>
    <Text variant="secondary" color="textMuted" align="center">
      {message}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.control,
  },
})

export default EmptyChart
