import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { t } from '@/lang/i18n'
import { useColors } from '@/theme/ColorsContext'
import { layout, radius, spacing } from '@/theme/layout'

import RowGroup from './RowGroup'

interface SkeletonProps {
  rowCount?: number
}

/** The placeholder for rows that are loading. */
const Skeleton = ({ rowCount = 6 }: SkeletonProps): ReactNode => {
  const shape = { backgroundColor: useColors().neutralContainer, borderRadius: radius.pill }

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[layout.row, styles.row]}>
            <View style={[shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[shape, styles.title]} />
              <View style={[shape, styles.subtitle]} />
            </View>
            <View style={[shape, styles.pill]} />
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { padding: 14 },
  avatar: { width: 40, height: 40 },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 14 },
  subtitle: { width: '80%', height: 10 },
  pill: { width: 60, height: 24 },
})

export default Skeleton
