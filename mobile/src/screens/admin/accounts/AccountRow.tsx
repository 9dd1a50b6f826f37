import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import ListRow from '@/components/ListRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountSummary } from '@/services/generated'
import { getBalanceState, getFundsWarning } from '@/utils/accountBalance'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

import AmountColumn from './AmountColumn'

interface AccountRowProps {
  account: AccountSummary
}

const AccountRow = ({ account }: AccountRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const state = getBalanceState(account.kind, account.balanceMinor)
  const warning = getFundsWarning(account)

  return (
    <ListRow
      title={account.name}
      subtitle={t(`accounts.kinds.${account.kind}`)}
      trailing={
        <AmountColumn
          amountText={formatMoney(Math.abs(account.balanceMinor), currency)}
          caption={joinDetails(
            t(`accounts.balance.labels.${state}`),
            warning && t(`accounts.balance.warnings.${warning}`),
          )}
          captionColor={warning ? 'error' : undefined}
        />
      }
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
    />
  )
}

export default AccountRow
