import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { StackParamList } from './routes'

export const Stack = createNativeStackNavigator<StackParamList>()

export const STACK_OPTIONS = {
  // Each screen renders its own header through `Screen`.
  headerShown: false,
  // The iOS 26 default, a back swipe from anywhere, competes with paging and panning a photo.
  fullScreenGestureEnabled: false,
}
