import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getSelectionStyle } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface OptionRowProps {
  label: string
  /** For a disabled option, the reason that it is unavailable. */
  description?: string
  icon?: IconName
  isSelected: boolean
  disabled?: boolean
  onPress: () => void
}

/** One choice of a radio group. */
const OptionRow = ({ label, description, icon, isSelected, disabled, onPress }: OptionRowProps): ReactNode => {
  const colors = useColors()
  const enabledColor = isSelected ? 'primary' : 'text'
  const contentColor = disabled ? 'textMuted' : enabledColor
  const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank'

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.row, styles.row, getSelectionStyle(colors, isSelected)]}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <View style={layout.fill}>
        <Text variant="strong" color={contentColor}>
          {label}
        </Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon name={disabled ? 'cancel' : radioIcon} color={isSelected ? 'primary' : 'outline'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
})

export default OptionRow
