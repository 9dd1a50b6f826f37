import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountSummary } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatMoney } from '@/utils/money'

import { calculateCreditUsage } from './accountBalance'

interface CreditUsageProps {
  account: AccountSummary
}

/** A bar that divides the credit limit into the amount owed and the amount available. */
const CreditUsage = ({ account: { balanceMinor, creditLimitMinor } }: CreditUsageProps): ReactNode => {
  const currency = useCurrency()
  const remainingMinor = creditLimitMinor - balanceMinor
  const isOverLimit = remainingMinor < 0

  return (
    <>
      <ProgressBar
        fraction={calculateCreditUsage(balanceMinor, creditLimitMinor)}
        color={isOverLimit ? 'error' : 'brand'}
      />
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
})

export default CreditUsage
