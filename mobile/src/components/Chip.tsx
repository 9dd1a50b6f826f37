import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { getSelectionStyle } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ChipProps {
  label: string
  onPress: () => void
  isSelected?: boolean
  role?: 'button' | 'radio' | 'checkbox'
  icon?: IconName
  trailingIcon?: IconName
}

const Chip = ({ label, onPress, isSelected = false, role = 'button', icon, trailingIcon }: ChipProps): ReactNode => {
  const colors = useColors()
  const contentColor = isSelected ? 'primary' : 'text'

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, getSelectionStyle(colors, isSelected)]}>
        {icon && <Icon name={icon} color={contentColor} size={18} />}
        <Text variant="secondary" weight="medium" color={contentColor} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={18} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: size.touchTarget, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: size.touchTarget,
    minHeight: 40,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
})

export default Chip
