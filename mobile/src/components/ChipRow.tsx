import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/layout'

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto more lines instead of scrolling sideways. */
  wraps?: boolean
}

const ChipRow = ({ wraps, children }: ChipRowProps): ReactNode =>
  wraps ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  )

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  // Cancels the screen padding, so that chips scroll to the edge.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})

export default ChipRow
