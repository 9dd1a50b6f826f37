import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { fontFamilies, type FontWeight, MAX_FONT_SCALE, type TextVariant, textVariants } from '@/theme/typography'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: 'center' | 'right'
  /** Equal-width digits, for columns of numbers. */
  tabular?: boolean
}

const Text = ({ variant = 'body', color = 'text', weight, align, tabular, style, ...props }: TextProps): ReactNode => {
  const colors = useColors()

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
})

export default Text
