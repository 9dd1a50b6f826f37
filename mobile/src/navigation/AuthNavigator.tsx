import type { ReactNode } from 'react'

import CodeEntryScreen from '@/screens/auth/CodeEntryScreen'
import CodeRequestScreen from '@/screens/auth/CodeRequestScreen'
import SignInScreen from '@/screens/auth/SignInScreen'

import { Stack, STACK_OPTIONS } from './Stack'

const AuthNavigator = (): ReactNode => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
    <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
  </Stack.Navigator>
)

export default AuthNavigator
