import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/theme/ColorsContext'
import { radius, size, spacing } from '@/theme/layout'

import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const DEFAULT_ICONS = {
  success: 'check-circle',
  info: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle',
} satisfies Record<string, IconName>

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS
  text: string
  icon?: IconName
  action?: { label: string; onPress: () => void }
  /** Whether screen readers speak the text when it appears. Errors do by default. */
  isAnnounced?: boolean
  /** For a banner directly under the header. */
  isFullWidth?: boolean
  style?: StyleProp<ViewStyle>
}

const Banner = ({
  tone,
  text,
  icon,
  action,
  isAnnounced = tone === 'error',
  isFullWidth,
  style,
}: BannerProps): ReactNode => {
  const colors = useColors()
  useAnnouncement(isAnnounced ? text : undefined)

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }, isFullWidth && styles.fullWidth, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} size={20} />
      <Text
        role={isAnnounced ? 'alert' : undefined}
        variant="secondary"
        weight="medium"
        color={tone}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  fullWidth: { paddingHorizontal: spacing.lg, borderRadius: 0 },
  text: { flex: 1, paddingVertical: 10 },
  action: { minWidth: size.touchTarget, minHeight: size.touchTarget, justifyContent: 'center' },
})

export default Banner
