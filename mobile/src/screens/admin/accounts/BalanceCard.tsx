import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AmountCard from '@/components/AmountCard'
import Banner from '@/components/Banner'
import { t } from '@/lang/i18n'
import type { AccountSummary } from '@/services/generated'
import type { ColorName } from '@/theme/colors'

import { type BalanceState, getBalanceState, getFundsWarning } from './accountBalance'
import CreditUsage from './CreditUsage'

const AMOUNT_COLORS: Record<BalanceState, ColorName> = {
  owed: 'text',
  inCredit: 'success',
  held: 'text',
  overdrawn: 'error',
}

interface BalanceCardProps {
  account: AccountSummary
}

const BalanceCard = ({ account }: BalanceCardProps): ReactNode => {
  const navigation = useNavigation()
  const state = getBalanceState(account.kind, account.balanceMinor)
  const warning = getFundsWarning(account)

  return (
    <AmountCard
      label={t(`accounts.balance.labels.${state}`)}
      amount={Math.abs(account.balanceMinor)}
      amountColor={AMOUNT_COLORS[state]}
      caption={state === 'held' ? t('accounts.balance.advanceHelp') : undefined}
      action={{
        label: t('accounts.balance.adjust'),
        accessibilityLabel: t('accounts.entry.adjustment.title'),
        onPress: () => navigation.navigate('AccountEntryForm', { accountId: account.id, kind: 'adjustment' }),
      }}
    >
      {account.kind === 'credit' && <CreditUsage account={account} />}
      {warning && <Banner tone="warning" text={t(`accounts.balance.notices.${warning}`)} />}
    </AmountCard>
  )
}

export default BalanceCard
