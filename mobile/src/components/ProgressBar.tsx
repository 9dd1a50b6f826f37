import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { radius } from '@/theme/layout'

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number
  color?: ColorName
}

/** Decorative: the text beside it gives the figures. */
const ProgressBar = ({ fraction, color = 'brand' }: ProgressBarProps): ReactNode => {
  const colors = useColors()
  return (
    <View style={[styles.bar, { backgroundColor: colors.neutralContainer }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
})

export default ProgressBar
