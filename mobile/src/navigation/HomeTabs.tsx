import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import type { Destination } from './Destination'
import type { HomeParamList } from './routes'
import TabBar, { type BadgeCounts } from './TabBar'

const Tabs = createBottomTabNavigator<HomeParamList>()

interface HomeTabsProps {
  destinations: Destination[]
  badgeCounts?: BadgeCounts
}

const HomeTabs = ({ destinations, badgeCounts = {} }: HomeTabsProps): ReactNode => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar {...props} destinations={destinations} badgeCounts={badgeCounts} />}
  >
    {destinations.map(({ name, component }) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
)

export default HomeTabs
