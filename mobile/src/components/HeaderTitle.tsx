import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { t } from '@/lang/i18n'
import { layout, size, spacing } from '@/theme/layout'

import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface HeaderTitleProps {
  title: string
  subtitle: string | undefined
  hasLocationIcon: boolean
  onLocationPress: (() => void) | undefined
}

const HeaderTitle = ({ title, subtitle, hasLocationIcon, onLocationPress }: HeaderTitleProps): ReactNode => (
  <View style={styles.container}>
    <Text role="heading" variant="header" color="onHeader" numberOfLines={1}>
      {title}
    </Text>
    {subtitle !== undefined && (
      <View style={styles.subtitle}>
        {hasLocationIcon && <Icon name="map-marker" color="onHeaderMuted" size={14} />}
        <Text variant="small" color="onHeaderMuted" numberOfLines={1} style={layout.shrink}>
          {subtitle}
        </Text>
        {onLocationPress && <Icon name="chevron-down" color="onHeaderMuted" size={16} />}
      </View>
    )}
    {onLocationPress && (
      // The subtitle alone is too small for a thumb, so the button covers the title as well.
      <Touchable
        aria-label={t('common.changeLocation', { name: subtitle })}
        onPress={onLocationPress}
        style={StyleSheet.absoluteFill}
      />
    )}
  </View>
)

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})

export default HeaderTitle
