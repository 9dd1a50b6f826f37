import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'

const MAX_BAR_HEIGHT = 100
const MIN_BAR_HEIGHT = 3
const LABEL_HEIGHT = 22

interface ChartColumnProps {
  /** The bar's value as a fraction of the chart's maximum. */
  ratio: number
  color: ColorName
  valueLabel: string | null
  axisLabel: string | null
  description: string
  onPress: () => void
}

// A label is wider than a narrow column, and must not take its neighbours' taps.
const renderLabel = (text: string | null): ReactNode => (
  <View style={styles.label}>
    {text !== null && (
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    )}
  </View>
)

const ChartColumn = ({ ratio, color, valueLabel, axisLabel, description, onPress }: ChartColumnProps): ReactNode => {
  const backgroundColor = useColors()[color]
  const height = Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT)

  return (
    <Touchable aria-label={description} onPress={() => onPress()} style={styles.column}>
      {renderLabel(valueLabel)}
      <View style={[styles.bar, { height, backgroundColor }]} />
      {renderLabel(axisLabel)}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, height: MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '80%', maxWidth: 56, borderRadius: 6 },
  label: { width: 56, height: LABEL_HEIGHT, justifyContent: 'center', pointerEvents: 'none' },
})

export default ChartColumn
