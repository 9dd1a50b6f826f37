import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { textVariants } from '@/theme/typography'

import Text, { type TextProps } from './Text'

// Upper bounds of Inter Bold's character widths, as a fraction of the font size.
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[.,\s]/, 0.34],
  [/[-I]/, 0.48],
  [/\d/, 0.68],
  [/[MW]/, 1.04],
]
const OTHER_CHARACTER_WIDTH_EM = 0.78

const estimateWidthEm = (text: string): number =>
  Array.from(text)
    .map(
      (character) => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_CHARACTER_WIDTH_EM,
    )
    .reduce((total, width) => total + width, 0)

interface FittedTextProps extends Pick<TextProps, 'color' | 'align' | 'role'> {
  variant: 'title' | 'display' | 'hero'
  children: string
}

/** One line of large text, such as a plate or an amount, that shrinks to the available width. */
const FittedText = ({ variant, children, ...textProps }: FittedTextProps): ReactNode => {
  const [width, setWidth] = useState<number>()
  const maxFontSize = textVariants[variant].fontSize
  const fontSize = width ? Math.min(maxFontSize, width / estimateWidthEm(children)) : maxFontSize

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text {...textProps} testID="fitted-text" variant={variant} maxFontSizeMultiplier={1} style={{ fontSize }}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
})

export default FittedText
