import { createDrawerNavigator } from '@react-navigation/drawer'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useColors } from '@/theme/ColorsContext'
import { radius } from '@/theme/layout'

import type { Destination } from './Destination'
import DrawerContent from './DrawerContent'
import type { HomeParamList } from './routes'

const Drawer = createDrawerNavigator<HomeParamList>()

interface HomeDrawerProps {
  destinations: Destination[]
}

const HomeDrawer = ({ destinations }: HomeDrawerProps): ReactNode => (
  <Drawer.Navigator
    screenOptions={{
      headerShown: false,
      drawerType: 'front',
      drawerStyle: styles.drawer,
      overlayColor: useColors().scrim,
    }}
    drawerContent={(props) => <DrawerContent {...props} destinations={destinations} />}
  >
    {destinations.map(({ name, component }) => (
      <Drawer.Screen key={name} name={name} component={component} />
    ))}
  </Drawer.Navigator>
)

const styles = StyleSheet.create({
  drawer: { width: 280, overflow: 'hidden', borderTopRightRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
})

export default HomeDrawer
