import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'

import SectionTitle from './SectionTitle'

interface ListCellProps extends PropsWithChildren {
  sectionTitle: string | undefined
  isSectionStart: boolean
  isSectionEnd: boolean
}

/** Draws one row's part of a card, so that a virtualised section looks like a `RowGroup`. */
const ListCell = ({ sectionTitle, isSectionStart, isSectionEnd, children }: ListCellProps): ReactNode => {
  const colors = useColors()

  return (
    <View style={styles.cell}>
      {isSectionStart && sectionTitle !== undefined && <SectionTitle title={sectionTitle} />}
      <View
        style={[
          styles.row,
          isSectionStart && styles.firstRow,
          isSectionEnd && styles.lastRow,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { borderWidth: 1, borderTopWidth: 0 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { marginBottom: spacing.md, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
})

export default ListCell
