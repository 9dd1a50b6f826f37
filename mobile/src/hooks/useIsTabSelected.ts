import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'

/**
 * False in a tab or drawer destination while another one is selected, and true everywhere else.
 * As a query's `subscribed` option, it defers a hidden tab's refetches until the user returns to it.
 */
export const useIsTabSelected = (): boolean => {
  // Both are undefined in a sheet, which renders outside its screen.
  const navigation = use(NavigationContext)
  const routeKey = use(NavigationRouteContext)?.key
  const [isSelected, setIsSelected] = useState(true)

  useEffect(
    () =>
      navigation?.addListener('state', ({ data: { state } }) =>
        setIsSelected(state.type === 'stack' || state.routes[state.index]?.key === routeKey),
      ),
    [navigation, routeKey],
  )

  return isSelected
}
