import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Avatar from '@/components/Avatar'
import Divider from '@/components/Divider'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import Logo from '@/components/Logo'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import type { Destination } from './Destination'

interface DrawerContentProps extends DrawerContentComponentProps {
  destinations: Destination[]
}

const DrawerContent = ({ state, navigation, destinations }: DrawerContentProps): ReactNode => {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const user = useCurrentUser()
  const isClosed = useDrawerStatus() === 'closed'

  const renderDestination = ({ name, icon, label }: Destination, index: number): ReactNode => {
    const isSelected = state.index === index
    const color = isSelected ? 'primary' : 'textMuted'
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => (isSelected ? navigation.closeDrawer() : navigation.navigate(name))}
        style={[styles.destination, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
      >
        <Icon name={icon} color={color} />
        <Text variant="strong" color={color} style={layout.fill}>
          {label}
        </Text>
      </Touchable>
    )
  }

  const openProfile = (): void => {
    navigation.closeDrawer()
    navigation.navigate('Profile')
  }

  return (
    <View aria-hidden={isClosed} style={[layout.fill, { paddingBottom: insets.bottom }]}>
      {/* The status bar's text is light in both themes. */}
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[layout.row, styles.brand]}>
          <Logo />
          <Text variant="title">{t('common.appName')}</Text>
        </View>
        <View role="tablist">{destinations.map(renderDestination)}</View>
      </ScrollView>
      <Divider />
      <ListRow
        title={user.name}
        subtitle={t('common.profile')}
        leading={<Avatar name={user.name} />}
        hasChevron
        onPress={openProfile}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  brand: { padding: spacing.md, marginBottom: spacing.sm },
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
})

export default DrawerContent
