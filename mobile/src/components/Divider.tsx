import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { useColors } from '@/theme/ColorsContext'
import { spacing } from '@/theme/layout'

interface DividerProps {
  /** Separates groups of details inside a card. Drawn as SVG, because iOS cannot dash one border side. */
  dashed?: boolean
}

const Divider = ({ dashed }: DividerProps): ReactNode => {
  const { border } = useColors()

  return dashed ? (
    <View style={styles.dashed}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={border} strokeWidth={1.5} strokeDasharray="4 3" />
      </Svg>
    </View>
  ) : (
    <View style={[styles.solid, { backgroundColor: border }]} />
  )
}

const styles = StyleSheet.create({
  solid: { height: 1 },
  dashed: { marginVertical: spacing.xs },
})

export default Divider
