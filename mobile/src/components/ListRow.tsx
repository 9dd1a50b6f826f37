import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { layout, size, spacing } from '@/theme/layout'

import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

export interface ListRowProps {
  title: string
  titleColor?: ColorName
  titleVariant?: 'strong' | 'plate'
  subtitle?: string
  leading?: ReactNode
  /** A pill or an amount. It moves under the text when both do not fit on one line. */
  trailing?: ReactNode
  hasChevron?: boolean
  onPress?: () => void
}

const ListRow = ({
  title,
  titleColor,
  titleVariant = 'strong',
  subtitle,
  leading,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps): ReactNode => {
  const content = (
    <View style={[layout.row, styles.row]}>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant={titleVariant} color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </View>
  )

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, paddingHorizontal: 14, paddingVertical: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
})

export default ListRow
