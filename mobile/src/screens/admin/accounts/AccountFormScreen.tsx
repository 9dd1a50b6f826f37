import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useAccount } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import AccountForm from './AccountForm'

const AccountFormScreen = ({ route }: StackScreenProps<'AccountForm'>): ReactNode => {
  const { accountId } = route.params
  const query = useAccount(accountId)

  return accountId ? (
    <Screen title={t('accounts.form.editTitle')}>
      <QueryView query={query} errorTitle={t('accounts.detailLoadError')}>
        {(account) => <AccountForm account={account} />}
      </QueryView>
    </Screen>
  ) : (
    <Screen title={t('accounts.form.addTitle')}>
      <AccountForm />
    </Screen>
  )
}

export default AccountFormScreen
