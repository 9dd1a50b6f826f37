import { type ReactNode, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { radius, size, spacing } from '@/theme/layout'

import { CODE_LENGTH } from './signInCode'

interface CodeInputProps {
  value: string
  hasError: boolean
  onChangeText: (text: string) => void
  onSubmitEditing: () => void
}

/** One cell per digit. A single invisible input covers the cells, so paste and autofill work as in any field. */
const CodeInput = ({ value, hasError, ...inputProps }: CodeInputProps): ReactNode => {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? value.length : undefined

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.outline },
              index === activeIndex && { borderWidth: 2, borderColor: colors.primary },
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        {...inputProps}
        aria-label={t('auth.code.label')}
        value={value}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: size.control + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
})

export default CodeInput
