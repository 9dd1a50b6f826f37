import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'

interface StackedBarProps {
  segments: { value: number; color: ColorName }[]
  height?: number
}

/** Shows each segment's share of the total. Decorative: the text beside it carries the figures. */
const StackedBar = ({ segments, height = 12 }: StackedBarProps): ReactNode => {
  const colors = useColors()

  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={[styles.segment, { flex: value, backgroundColor: colors[color] }]} />,
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 3, borderRadius: 4 },
})

export default StackedBar
