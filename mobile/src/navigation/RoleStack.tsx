import type { ComponentType, PropsWithChildren, ReactNode } from 'react'

import ChangePasswordScreen from '@/screens/common/profile/ChangePasswordScreen'
import LocationPickerScreen from '@/screens/common/profile/LocationPickerScreen'
import ProfileScreen from '@/screens/common/profile/ProfileScreen'

import { Stack, STACK_OPTIONS } from './Stack'

interface RoleStackProps extends PropsWithChildren {
  home: ComponentType
}

/** A role's home, the screens that every role has, and the role's own screens as children. */
const RoleStack = ({ home, children }: RoleStackProps): ReactNode => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Home" component={home} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
    {children}
  </Stack.Navigator>
)

export default RoleStack
