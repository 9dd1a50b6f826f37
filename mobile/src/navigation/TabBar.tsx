import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { type ReactNode, use } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import type { Destination } from './Destination'

export type BadgeCounts = Partial<Record<Destination['name'], number>>

interface TabBarProps extends BottomTabBarProps {
  destinations: Destination[]
  badgeCounts: BadgeCounts
}

/** Unlike the library's bar, this one grows with the system font size. */
const TabBar = ({ state, navigation, insets, destinations, badgeCounts }: TabBarProps): ReactNode => {
  const colors = useColors()
  const reportHeight = use(BottomTabBarHeightCallbackContext)

  const renderTab = ({ name, icon, label }: Destination, index: number): ReactNode => {
    const isSelected = state.index === index
    const color = isSelected ? 'primary' : 'textMuted'
    const badgeCount = badgeCounts[name] ?? 0
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}>
          <Icon name={icon} color={color} />
          {badgeCount > 0 && (
            <View style={[styles.badge, { backgroundColor: colors.reject }]}>
              <Text variant="caption" weight="semibold" color="onDecision" align="center" maxFontSizeMultiplier={1}>
                {badgeCount}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" weight={isSelected ? 'semibold' : 'medium'} color={color} align="center">
          {label}
        </Text>
      </Touchable>
    )
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {destinations.map(renderTab)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    top: -3,
    left: 36,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
})

export default TabBar
