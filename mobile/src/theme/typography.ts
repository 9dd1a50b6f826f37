// One import per weight: the package root would bundle all eighteen font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const MAX_FONT_SCALE = 1.5

export const textVariants = {
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  plate: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: 0.2 },
  header: { fontFamily: fontFamilies.semibold, fontSize: 19, lineHeight: 24 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  hero: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 52, letterSpacing: -0.6 },
} as const

export type TextVariant = keyof typeof textVariants
export type FontWeight = keyof typeof fontFamilies
