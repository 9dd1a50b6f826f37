import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { layout, spacing } from '@/theme/layout'

import Button, { type ButtonProps } from './Button'
import Card from './Card'
import FittedText from './FittedText'
import Text from './Text'

interface AmountCardProps extends PropsWithChildren {
  label: string
  amountText: string
  amountColor?: ColorName
  caption?: string
  /** A link in the top corner. Its label must be one short word. */
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>
}

/** A card that leads with one large amount. */
const AmountCard = ({ label, amountText, amountColor, caption, action, children }: AmountCardProps): ReactNode => (
  <Card style={layout.stack}>
    <View accessible>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <FittedText variant="display" color={amountColor}>
        {amountText}
      </FittedText>
      {caption ? (
        <Text variant="secondary" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </View>
    {action && <Button {...action} variant="text" style={styles.action} />}
    {children}
  </Card>
)

const styles = StyleSheet.create({
  action: { position: 'absolute', top: -spacing.xs / 2, right: 0 },
})

export default AmountCard
