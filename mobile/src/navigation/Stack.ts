import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { StackParamList } from './routes'

export const Stack = createNativeStackNavigator<StackParamList>()

/** Each screen renders its own header through `Screen`. */
export const STACK_OPTIONS = { headerShown: false }
