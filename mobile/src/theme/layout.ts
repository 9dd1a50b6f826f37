import { StyleSheet } from 'react-native'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radius = { control: 10, card: 14, sheet: 20, pill: 999 } as const
export const size = { touchTarget: 48, control: 56, gateControl: 68, column: 480 } as const

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.md },
  /** The centred column that holds every screen's content. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
})
