import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { layout, spacing } from '@/theme/layout'

import type { ListRowProps } from './ListRow'
import Text from './Text'
import Touchable from './Touchable'

interface AmountRowProps extends Pick<ListRowProps, 'title' | 'titleColor' | 'titleVariant' | 'onPress'> {
  subtitle: string
  amountText: string
  amountColor?: ColorName
  isAmountStruck?: boolean
  /** The text under the amount. */
  caption: string
  captionColor?: ColorName
  /** A full-width last line, which is never truncated. */
  footnote?: string | null
}

/** A list row about money. The amount moves under the title when both do not fit on one line. */
const AmountRow = ({
  title,
  titleColor,
  titleVariant = 'strong',
  subtitle,
  amountText,
  amountColor,
  isAmountStruck,
  caption,
  captionColor,
  footnote,
  onPress,
}: AmountRowProps): ReactNode => {
  const content = (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant={titleVariant} color={titleColor} style={layout.shrink}>
          {title}
        </Text>
        <Text variant="strong" color={amountColor} tabular style={[styles.trailing, isAmountStruck && styles.struck]}>
          {amountText}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="secondary" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
        <Text variant={captionColor ? 'label' : 'small'} color={captionColor ?? 'textMuted'} style={styles.trailing}>
          {caption}
        </Text>
      </View>
      {footnote ? (
        <Text variant="small" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  )

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  subtitle: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  trailing: { marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
})

export default AmountRow
