import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { NavigationContainer } from '@react-navigation/native'
import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'

import { useConfirmationStore } from '@/stores/confirmationStore'
import { useSessionStore } from '@/stores/sessionStore'
import { useColors } from '@/theme/ColorsContext'
import { layout } from '@/theme/layout'
import { buildNavigationTheme } from '@/theme/libraryThemes'

import AuthNavigator from './AuthNavigator'
import SignedInNavigator from './SignedInNavigator'

const RootNavigator = (): ReactNode => {
  const colors = useColors()
  const theme = useMemo(() => buildNavigationTheme(colors), [colors])
  const isSignedIn = useSessionStore((session) => session.user !== null)
  const isConfirming = useConfirmationStore((state) => state.request !== null)

  return (
    // The confirmation dialog is modal only for VoiceOver, so TalkBack needs the screens hidden.
    <View
      collapsable={false}
      importantForAccessibility={isConfirming ? 'no-hide-descendants' : 'auto'}
      style={layout.fill}
    >
      <NavigationContainer theme={theme}>
        <BottomSheetModalProvider>{isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}</BottomSheetModalProvider>
      </NavigationContainer>
    </View>
  )
}

export default RootNavigator
