import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import Card from '@/components/Card'
import Divider from '@/components/Divider'
import FieldMessage from '@/components/FieldMessage'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { spacing } from '@/theme/layout'
import { textVariants } from '@/theme/typography'
import { formatMoney } from '@/utils/money'
import { formatKilograms } from '@/utils/quantity'

const EMPTY_TEXT = '0'
const MAX_TEXT_LENGTH = 8

interface QuantityFieldProps {
  text: string
  errorText: string | undefined
  maxQuantityKg: string
  pricePerKgMinor: number
  amountMinor: number | null
  isLocked: boolean
  onChangeText: (text: string) => void
  ref: Ref<TextInput>
}

/** The quantity input with its live amount. */
const QuantityField = ({
  text,
  errorText,
  maxQuantityKg,
  pricePerKgMinor,
  amountMinor,
  isLocked,
  onChangeText,
  ref,
}: QuantityFieldProps): ReactNode => {
  const colors = useColors()
  const currency = useCurrency()
  const activeBorderColor = errorText ? colors.error : colors.primary

  return (
    <View>
      <Card style={[styles.card, { borderColor: isLocked ? colors.border : activeBorderColor }]}>
        <View style={styles.line}>
          <View aria-hidden style={styles.value}>
            {/* An invisible copy of the text positions the unit, while the input spans the whole line. */}
            <Text variant="hero" maxFontSizeMultiplier={1} style={styles.spacer}>
              {text || EMPTY_TEXT}
            </Text>
            <Text variant="header" color="textMuted">
              {t('common.kilogramUnit')}
            </Text>
          </View>
          <Text variant="secondary" color="textMuted">
            {t('fill.quantity.limit', { maximum: formatKilograms(maxQuantityKg) })}
          </Text>
          <TextInput
            ref={ref}
            aria-label={t('fill.quantity.label')}
            value={text}
            onChangeText={onChangeText}
            readOnly={isLocked}
            autoFocus
            autoComplete="off"
            inputMode="decimal"
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={1}
            placeholder={EMPTY_TEXT}
            placeholderTextColor={colors.outline}
            cursorColor={colors.primary}
            style={[styles.input, { color: colors.text }]}
          />
        </View>
        <Divider dashed />
        <View accessible style={styles.line}>
          <Text variant="secondary" color="textMuted">
            {t('fill.quantity.unitPrice', { price: formatMoney(pricePerKgMinor, currency) })}
          </Text>
          <Text variant="title" color={amountMinor === null ? 'textMuted' : 'text'}>
            {amountMinor === null ? '—' : formatMoney(amountMinor, currency)}
          </Text>
        </View>
      </Card>
      <FieldMessage errorText={errorText} />
    </View>
  )
}

// iOS misplaces the text of an input that has a line height.
const { lineHeight, ...inputFont } = textVariants.hero

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 14, borderWidth: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  spacer: { opacity: 0 },
  input: {
    ...inputFont,
    position: 'absolute',
    top: 0,
    width: '100%',
    height: lineHeight,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

export default QuantityField
