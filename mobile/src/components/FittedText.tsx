import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { textVariants } from '@/theme/typography'

import Text, { type TextProps } from './Text'

// The mean advance of Inter Bold's digits, capitals and separators, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.68

interface FittedTextProps extends Pick<TextProps, 'color' | 'align' | 'role'> {
  variant: 'title' | 'display' | 'hero'
  children: string
}

/** One line of large text, such as a plate or an amount, that shrinks to the available width. */
const FittedText = ({ variant, children, ...textProps }: FittedTextProps): ReactNode => {
  const [width, setWidth] = useState<number>()
  const maxFontSize = textVariants[variant].fontSize
  const fontSize = width ? Math.min(maxFontSize, width / (children.length * CHARACTER_WIDTH_EM)) : maxFontSize

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text {...textProps} variant={variant} maxFontSizeMultiplier={1} style={{ fontSize }}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
})

export default FittedText
