import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useAccount } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import EntryForm from './EntryForm'
import { getEntryAction } from './entryFormRules'

const AccountEntryFormScreen = ({ route }: StackScreenProps<'AccountEntryForm'>): ReactNode => {
  const query = useAccount(route.params.accountId)
  const action = query.data && getEntryAction(route.params.kind, query.data.kind)

  return (
    <Screen title={t(action ? `accounts.entry.${action}.title` : 'accounts.title')} subtitle={query.data?.name}>
      <QueryView query={query} errorTitle={t('accounts.detailLoadError')}>
        {(account) => <EntryForm account={account} kind={route.params.kind} />}
      </QueryView>
    </Screen>
  )
}

export default AccountEntryFormScreen
