import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useAccount } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import StatementView from './StatementView'

const AccountStatementScreen = ({ route }: StackScreenProps<'AccountStatement'>): ReactNode => {
  const query = useAccount(route.params.accountId)

  return (
    <Screen title={t('accounts.statement.title')} subtitle={query.data?.name}>
      <QueryView query={query} errorTitle={t('accounts.detailLoadError')}>
        {(account) => <StatementView account={account} />}
      </QueryView>
    </Screen>
  )
}

export default AccountStatementScreen
