import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, size, spacing } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Spinner from './Spinner'
import Text from './Text'
import Touchable from './Touchable'

type Palette = Record<'background' | 'border' | 'content', ColorName>

const PALETTES = {
  primary: { background: 'brand', border: 'brand', content: 'onBrand' },
  outlined: { background: 'surface', border: 'outline', content: 'text' },
  allow: { background: 'allow', border: 'allow', content: 'onDecision' },
  destructive: { background: 'reject', border: 'reject', content: 'onDecision' },
  destructiveOutlined: { background: 'surface', border: 'error', content: 'error' },
  text: { background: 'transparent', border: 'transparent', content: 'primary' },
  overlay: { background: 'headerControl', border: 'headerControl', content: 'onHeader' },
} satisfies Record<string, Palette>

const DISABLED_PALETTE: Palette = { background: 'neutralContainer', border: 'transparent', content: 'textMuted' }

const TEXT_VARIANTS = { small: 'label', medium: 'button', large: 'header' } as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof PALETTES
  size?: keyof typeof TEXT_VARIANTS
  icon?: IconName
  isBusy?: boolean
  disabled?: boolean
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

const Button = ({
  label,
  onPress,
  variant = 'primary',
  size: sizeName = 'medium',
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode => {
  const colors = useColors()
  const { background, border, content } = disabled ? DISABLED_PALETTE : PALETTES[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[sizeName],
        { borderColor: colors[border] },
        variant !== 'text' && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <Spinner color={content} />}
      {!isBusy && icon && <Icon name={icon} color={content} size={sizeName === 'small' ? 18 : 22} />}
      <Text variant={TEXT_VARIANTS[sizeName]} color={content} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  small: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  medium: { minHeight: size.control, paddingHorizontal: spacing.lg },
  large: { minHeight: size.gateControl, paddingHorizontal: spacing.lg },
})

export default Button
