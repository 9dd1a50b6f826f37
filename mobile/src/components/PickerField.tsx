import type { ReactNode } from 'react'
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

import FieldMessage, { type FieldMessageProps } from './FieldMessage'
import Icon, { type IconName } from './Icon'
import IconButton from './IconButton'
import Text from './Text'
import Touchable from './Touchable'

export interface PickerFieldProps extends FieldMessageProps {
  label: string
  valueText: string | undefined
  icon?: IconName
  onPress: () => void
  /** Makes the value removable. */
  onClear?: () => void
  style?: StyleProp<ViewStyle>
}

/** Looks like a text field and opens a picker. */
const PickerField = ({
  label,
  valueText,
  icon = 'chevron-down',
  errorText,
  helperText,
  onPress,
  onClear,
  style,
}: PickerFieldProps): ReactNode => {
  const colors = useColors()
  const labelColor = errorText ? 'error' : 'textMuted'
  const borderColor = errorText ? colors.error : colors.outline
  const isClearable = valueText !== undefined && onClear !== undefined

  const openPicker = (): void => {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <View style={style}>
      <View style={[styles.outline, { backgroundColor: colors.surface, borderColor }]}>
        <Touchable aria-label={valueText ? `${label}: ${valueText}` : label} onPress={openPicker} style={styles.button}>
          <Text color={valueText ? 'text' : labelColor} numberOfLines={2} style={layout.fill}>
            {valueText ?? label}
          </Text>
          {!isClearable && <Icon name={icon} color="textMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton icon="close" color="textMuted" label={t('common.clearField', { label })} onPress={onClear} />
        )}
        {valueText !== undefined && (
          <Text
            aria-hidden
            variant="caption"
            color={labelColor}
            style={[styles.label, { backgroundColor: colors.surface }]}
          >
            {label}
          </Text>
        )}
      </View>
      <FieldMessage errorText={errorText} helperText={helperText} />
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { flexDirection: 'row', alignItems: 'center', marginTop: 6, borderWidth: 1, borderRadius: radius.control },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control - 2,
    paddingVertical: spacing.md,
    paddingLeft: 15,
    paddingRight: spacing.md,
  },
  label: { position: 'absolute', top: -9, left: 11, paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
})

export default PickerField
