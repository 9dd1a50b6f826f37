import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The padding that keeps content clear of the home indicator. Zero above a tab bar, which has its own. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}
