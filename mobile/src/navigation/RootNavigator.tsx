import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { NavigationContainer } from '@react-navigation/native'
import { type ReactNode, useMemo } from 'react'

import { useSessionStore } from '@/stores/sessionStore'
import { useColors } from '@/theme/ColorsContext'
import { buildNavigationTheme } from '@/theme/libraryThemes'

import AuthNavigator from './AuthNavigator'
import SignedInNavigator from './SignedInNavigator'

const RootNavigator = (): ReactNode => {
  const colors = useColors()
  const theme = useMemo(() => buildNavigationTheme(colors), [colors])
  const isSignedIn = useSessionStore((session) => session.user !== null)

  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>{isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}</BottomSheetModalProvider>
    </NavigationContainer>
  )
}

export default RootNavigator
