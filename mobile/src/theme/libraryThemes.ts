import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { type Colors, darkColors } from './colors'
import { radius } from './layout'
import { fontFamilies } from './typography'

export const buildPaperTheme = (colors: Colors): MD3Theme => {
  const baseTheme = colors === darkColors ? MD3DarkTheme : MD3LightTheme
  const { surface } = colors
  return {
    ...baseTheme,
    roundness: radius.control,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: surface,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: surface,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export const buildNavigationTheme = (colors: Colors): Theme => ({
  ...(colors === darkColors ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.reject,
  },
})
