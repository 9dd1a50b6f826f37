import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

const Card = ({ style, ...props }: ViewProps): ReactNode => {
  const colors = useColors()

  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]} />
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
})

export default Card
