import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountSummary } from '@/services/generated'
import { useColors } from '@/theme/ColorsContext'
import { radius, spacing } from '@/theme/layout'
import { formatMoney } from '@/utils/money'

interface CreditUsageProps {
  account: AccountSummary
}

/** A bar that divides the credit limit into the amount owed and the amount available. */
const CreditUsage = ({ account: { balanceMinor, creditLimitMinor } }: CreditUsageProps): ReactNode => {
  const colors = useColors()
  const currency = useCurrency()
  const remainingMinor = creditLimitMinor - balanceMinor
  const isOverLimit = remainingMinor < 0

  return (
    <>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.neutralContainer }]}>
        <View
          style={[
            styles.bar,
            { flexGrow: Math.max(balanceMinor, 0), backgroundColor: isOverLimit ? colors.error : colors.brand },
          ]}
        />
        <View style={{ flexGrow: Math.max(remainingMinor, 0) }} />
      </View>
      <View style={styles.legend}>
        <Text variant="secondary" color={isOverLimit ? 'error' : 'textMuted'}>
          {t(isOverLimit ? 'accounts.balance.overLimit' : 'accounts.balance.available', {
            amount: formatMoney(Math.abs(remainingMinor), currency),
          })}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('accounts.balance.limit', { amount: formatMoney(creditLimitMinor, currency) })}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
})

export default CreditUsage
