import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/theme/ColorsContext'
import { spacing } from '@/theme/layout'

/** The bar that pins a screen's primary action to the bottom. */
const Footer = (props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode => {
  const colors = useColors()
  const paddingBottom = useBottomInset() + spacing.md

  return (
    <View
      {...props}
      style={[styles.footer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border }]}
    />
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
})

export default Footer
