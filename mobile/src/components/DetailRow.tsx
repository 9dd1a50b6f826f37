import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { spacing } from '@/theme/layout'

import Text from './Text'

interface DetailRowProps {
  label: string
  value: string
  valueColor?: ColorName
}

const DetailRow = ({ label, value, valueColor }: DetailRowProps): ReactNode => (
  <View accessible style={styles.row}>
    <Text color="textMuted" style={styles.label}>
      {label}
    </Text>
    <Text weight="medium" color={valueColor} align="right" style={styles.value}>
      {value}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexShrink: 1, fontSize: 15 },
  // A value that does not fit beside its label moves to the next line whole.
  value: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
})

export default DetailRow
