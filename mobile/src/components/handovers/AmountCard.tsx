import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import Card from '@/components/Card'
import FittedText from '@/components/FittedText'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { formatMoney } from '@/utils/money'

interface AmountCardProps extends PropsWithChildren {
  label: string
  amountMinor: number
  caption: string
}

/** A card that leads with one large amount. The children are its details. */
const AmountCard = ({ label, amountMinor, caption, children }: AmountCardProps): ReactNode => (
  <Card>
    <View accessible>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <FittedText variant="display">{formatMoney(amountMinor, useCurrency())}</FittedText>
      <Text variant="secondary" color="textMuted">
        {caption}
      </Text>
    </View>
    {children}
  </Card>
)

export default AmountCard
