import { type NavigationProp, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import RowGroup from '@/components/RowGroup'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { t, type TranslationKey } from '@/lang/i18n'
import type { HomeParamList } from '@/navigation/routes'
import type { AttentionReport } from '@/services/generated'
import { layout, size, spacing } from '@/theme/layout'

interface AttentionItem {
  textKey: TranslationKey
  count: number
  icon: IconName
  /** True when it already stops vehicles from entering or filling. */
  isBlocking?: boolean
  onPress: () => void
}

const listAttentionItems = (report: AttentionReport, navigation: NavigationProp<HomeParamList>): AttentionItem[] => [
  {
    textKey: 'reports.attention.prices',
    count: report.locationWithoutPriceCount,
    icon: 'map-marker-alert-outline',
    isBlocking: true,
    onPress: () => navigation.navigate('Locations'),
  },
  {
    textKey: 'reports.attention.testsOverdue',
    count: report.testOverdueCount,
    icon: 'alert-octagon-outline',
    isBlocking: true,
    onPress: () => navigation.navigate('Vehicles', { cylinderTestStatus: 'overdue' }),
  },
  {
    textKey: 'reports.attention.testsDue',
    count: report.testDueSoonCount,
    icon: 'alert-outline',
    onPress: () => navigation.navigate('Vehicles', { cylinderTestStatus: 'due_soon' }),
  },
  {
    textKey: 'reports.attention.accounts',
    count: report.accountNearLimitCount + report.accountLowBalanceCount,
    icon: 'wallet-outline',
    onPress: () => navigation.navigate('Accounts', { needsAttention: true }),
  },
  {
    textKey: 'reports.attention.handovers',
    count: report.shortHandoverCount,
    icon: 'cash-minus',
    onPress: () => navigation.navigate('Handovers', { isShort: true }),
  },
  {
    textKey: 'reports.attention.voids',
    count: report.voidCount,
    icon: 'cancel',
    onPress: () => navigation.navigate('Receipts', { voided: true }),
  },
]

interface AttentionListProps {
  report: AttentionReport
}

const AttentionList = ({ report }: AttentionListProps): ReactNode => {
  const navigation = useNavigation<NavigationProp<HomeParamList>>()
  const items = listAttentionItems(report, navigation).filter(({ count }) => count > 0)

  return (
    <RowGroup>
      {items.map(({ textKey, count, icon, isBlocking, onPress }) => (
        <Touchable key={textKey} onPress={onPress} style={[layout.row, styles.row]}>
          <Icon name={icon} color={isBlocking ? 'error' : 'warning'} />
          <Text style={styles.text}>{t(textKey, { count })}</Text>
          <Icon name="chevron-right" color="textMuted" />
        </Touchable>
      ))}
      {items.length === 0 && (
        <View style={[layout.row, styles.row]}>
          <Icon name="check-circle-outline" color="success" />
          <Text style={styles.text}>{t('reports.attention.empty')}</Text>
        </View>
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, paddingLeft: 14, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1, fontSize: 15 },
})

export default AttentionList
