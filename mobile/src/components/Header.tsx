import { DrawerActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { t } from '@/lang/i18n'
import { getActiveLocation, useSessionStore } from '@/stores/sessionStore'
import { useColors } from '@/theme/ColorsContext'
import { spacing } from '@/theme/layout'

import Avatar from './Avatar'
import HeaderTitle from './HeaderTitle'
import IconButton, { type IconButtonProps } from './IconButton'
import Touchable from './Touchable'

export interface HeaderProps {
  title: string
  subtitle?: string
  /** Shows the active location as the subtitle. On a tab it opens the location picker. */
  showsLocation?: boolean
  /** Makes `subtitle` a location selector of the screen's own. */
  onLocationPress?: () => void
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean
  action?: IconButtonProps
}

/** The navigator decides the leading button: menu in the drawer, back in a stack, none on a tab. */
const Header = ({
  title,
  subtitle,
  showsLocation = false,
  onLocationPress,
  isModal,
  action,
}: HeaderProps): ReactNode => {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const route = useRoute()
  const navigatorType = useNavigationState((state) => state.type)
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== route.key)
  const user = useSessionStore((session) => session.user)
  const activeLocation = useSessionStore(getActiveLocation)
  const canChangeLocation = showsLocation && navigatorType === 'tab' && (user?.locations.length ?? 0) > 1

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.header }}>
      <View style={[styles.bar, (isPushed || navigatorType === 'drawer') && styles.barWithButton]}>
        {navigatorType === 'drawer' && (
          <IconButton
            icon="menu"
            color="onHeader"
            label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        {isPushed && (
          <IconButton
            icon={isModal ? 'close' : 'arrow-left'}
            color="onHeader"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <HeaderTitle
          title={title}
          subtitle={showsLocation ? activeLocation?.name : subtitle}
          hasLocationIcon={showsLocation}
          onLocationPress={canChangeLocation ? () => navigation.navigate('LocationPicker') : onLocationPress}
        />
        {action && <IconButton {...action} color="onHeader" />}
        {user && navigatorType !== 'stack' && (
          <Touchable
            aria-label={t('common.profile')}
            onPress={() => navigation.navigate('Profile')}
            style={styles.avatar}
          >
            <Avatar name={user.name} variant="header" />
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  barWithButton: { paddingLeft: spacing.xs },
  avatar: { padding: spacing.xs },
})

export default Header
