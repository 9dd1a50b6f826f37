import { type PropsWithChildren, type ReactNode, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { darkColors, lightColors } from './colors'
import { ColorsContext } from './ColorsContext'
import { buildPaperTheme } from './libraryThemes'

const ThemeProvider = ({ children }: PropsWithChildren): ReactNode => {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors])

  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  )
}

export default ThemeProvider
