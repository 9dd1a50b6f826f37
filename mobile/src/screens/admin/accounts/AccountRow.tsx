import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountRow from '@/components/AmountRow'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { AccountSummary } from '@/services/generated'
import { formatMoney } from '@/utils/money'

import { getBalanceCaption } from './accountBalance'

interface AccountRowProps {
  account: AccountSummary
}

const AccountRow = ({ account }: AccountRowProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()

  return (
    <AmountRow
      title={account.name}
      subtitle={t(`accounts.kinds.${account.kind}`)}
      amountText={formatMoney(Math.abs(account.balanceMinor), currency)}
      caption={getBalanceCaption(account)}
      captionColor={account.needsAttention ? 'warning' : undefined}
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
    />
  )
}

export default AccountRow
