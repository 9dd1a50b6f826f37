import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { type ReactNode, type Ref, use } from 'react'
import { TextInput as NativeTextInput, type StyleProp, View, type ViewStyle } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'

import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { size } from '@/theme/layout'
import { MAX_FONT_SCALE } from '@/theme/typography'

import FieldMessage, { type FieldMessageProps } from './FieldMessage'
import type { IconButtonProps } from './IconButton'
import { IsInSheetContext } from './Sheet'

export interface TextFieldProps extends Omit<TextInputProps, 'ref' | 'style' | 'right'>, FieldMessageProps {
  label: string
  /** A unit at the end of the field, such as "kg". */
  suffix?: string
  action?: IconButtonProps
  style?: StyleProp<ViewStyle>
  ref?: Ref<NativeTextInput>
}

const TextField = ({ label, errorText, helperText, suffix, action, style, ...props }: TextFieldProps): ReactNode => {
  const colors = useColors()
  const isInSheet = use(IsInSheetContext)
  const suffixElement = suffix ? <TextInput.Affix text={suffix} /> : undefined
  const errorElement = errorText ? (
    <TextInput.Icon
      icon="alert-circle"
      color={colors.error}
      accessibilityLabel={t('common.correctField', { label })}
      tabIndex={-1}
    />
  ) : undefined
  const actionElement = action && (
    <TextInput.Icon icon={action.icon} accessibilityLabel={action.label} onPress={action.onPress} />
  )

  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={errorText !== undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        right={actionElement ?? suffixElement ?? errorElement}
        render={({ ref, ...inputProps }) =>
          isInSheet ? (
            <BottomSheetTextInput {...inputProps} ref={(input) => ref?.(input)} />
          ) : (
            <NativeTextInput {...inputProps} ref={ref} />
          )
        }
        style={{ height: size.control, backgroundColor: colors.surface }}
        {...props}
      />
      <FieldMessage errorText={errorText} helperText={helperText} />
    </View>
  )
}

export default TextField
