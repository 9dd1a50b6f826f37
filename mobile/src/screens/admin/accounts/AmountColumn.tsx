import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import type { ColorName } from '@/theme/colors'

interface AmountColumnProps {
  amountText: string
  amountColor?: ColorName
  caption: string
  captionColor?: ColorName
}

/** The end of a list row: an amount with a small line under it. */
const AmountColumn = ({
  amountText,
  amountColor,
  caption,
  captionColor = 'textMuted',
}: AmountColumnProps): ReactNode => (
  <View style={styles.column}>
    <Text variant="strong" color={amountColor} tabular>
      {amountText}
    </Text>
    <Text variant="small" color={captionColor} tabular>
      {caption}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', marginLeft: 'auto' },
})

export default AmountColumn
