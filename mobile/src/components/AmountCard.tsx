import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useCurrency } from '@/hooks/useSession'
import type { ColorName } from '@/theme/colors'
import { spacing } from '@/theme/layout'
import { formatMoney } from '@/utils/money'

import Button, { type ButtonProps } from './Button'
import Card from './Card'
import FittedText from './FittedText'
import Text from './Text'

interface AmountCardProps extends PropsWithChildren {
  label: string
  /** Minor units, or a text in place of a missing amount. */
  amount: number | string
  amountColor?: ColorName
  caption?: string
  /** A link in the top corner. Its label must be one short word. */
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>
}

/** A card that leads with one large amount. The children are its details. */
const AmountCard = ({ label, amount, amountColor, caption, action, children }: AmountCardProps): ReactNode => {
  const currency = useCurrency()

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        <FittedText variant="display" color={amountColor}>
          {typeof amount === 'number' ? formatMoney(amount, currency) : amount}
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
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  action: { position: 'absolute', top: -spacing.xs / 2, right: 0 },
})

export default AmountCard
