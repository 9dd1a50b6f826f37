import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import FieldMessage from '@/components/FieldMessage'
import Icon from '@/components/Icon'
import IconCircle from '@/components/IconCircle'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { t } from '@/lang/i18n'
import type { PaymentType } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { layout, spacing } from '@/theme/layout'
import { formatMoney } from '@/utils/money'
import { buildPaymentOption, PAYMENT_ICONS, type PaymentContext } from '@/utils/paymentOptions'
import { joinDetails } from '@/utils/text'

import { formatAvailableFunds } from './availableFunds'
import type { PricedFillContext } from './useFillContext'

interface PaymentSummary {
  title: string
  description: string
  isUnavailable?: boolean
}

const summarizePayment = (
  paymentType: PaymentType | null,
  context: PaymentContext,
  { item: { vehicle }, pricePerKgMinor }: PricedFillContext,
): PaymentSummary => {
  const { account, amountMinor, currency } = context
  const fundsText = account
    ? formatAvailableFunds(account, { pricePerKgMinor, cylinderKg: vehicle.cylinderKg, currency })
    : t('fill.payment.cashHint')
  if (paymentType === null) {
    return { title: t('fill.payment.choose'), description: fundsText }
  }
  const { label, description, disabled } = buildPaymentOption(paymentType, context)
  if (disabled || account?.kind !== paymentType) {
    return { title: label, description, isUnavailable: disabled }
  }
  return {
    title: joinDetails(label, account.name),
    description:
      amountMinor === null
        ? fundsText
        : t('fill.payment.remaining', { amount: formatMoney(account.availableMinor - amountMinor, currency) }),
  }
}

interface PaymentFieldProps {
  paymentType: PaymentType | null
  paymentContext: PaymentContext
  fillContext: PricedFillContext
  errorText: string | undefined
  isLocked: boolean
  onPress: () => void
}

/** Shows the chosen payment and its effect on the account, and opens the payment sheet. */
const PaymentField = ({
  paymentType,
  paymentContext,
  fillContext,
  errorText,
  isLocked,
  onPress,
}: PaymentFieldProps): ReactNode => {
  const colors = useColors()
  const { title, description, isUnavailable } = summarizePayment(paymentType, paymentContext, fillContext)
  const isInvalid = isUnavailable || errorText !== undefined

  return (
    <View>
      <Touchable aria-label={t('fill.payment.field', { title, description })} disabled={isLocked} onPress={onPress}>
        <Card style={[layout.row, styles.card, isInvalid && { borderColor: colors.error }]}>
          <IconCircle
            icon={paymentType ? PAYMENT_ICONS[paymentType] : 'gesture-tap'}
            tone={paymentType ? 'info' : 'primary'}
          />
          <View style={layout.fill}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="secondary" color={isUnavailable ? 'error' : 'textMuted'}>
              {description}
            </Text>
          </View>
          <Icon name={isLocked ? 'lock-outline' : 'chevron-down'} color="textMuted" />
        </Card>
      </Touchable>
      <FieldMessage errorText={errorText} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: spacing.md },
})

export default PaymentField
