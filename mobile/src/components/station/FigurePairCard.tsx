import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import Text from '@/components/Text'
import { spacing } from '@/theme/layout'

interface Figure {
  label: string
  value: string
  unit?: string
}

interface FigurePairCardProps {
  figures: [Figure, Figure]
}

const FigurePairCard = ({ figures }: FigurePairCardProps): ReactNode => (
  <Card style={styles.card}>
    {figures.map(({ label, value, unit }, index) => (
      <View key={label} accessible style={index > 0 && styles.secondFigure}>
        <Text variant="secondary" color="textMuted" align={index > 0 ? 'right' : undefined}>
          {label}
        </Text>
        <View style={styles.value}>
          <Text variant="title">{value}</Text>
          {unit !== undefined && (
            <Text variant="secondary" color="textMuted">
              {unit}
            </Text>
          )}
        </View>
      </View>
    ))}
  </Card>
)

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 14, paddingVertical: spacing.md },
  secondFigure: { flex: 1, alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
})

export default FigurePairCard
