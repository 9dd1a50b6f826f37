import { type ReactNode, useState } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import FloatingButton from '@/components/FloatingButton'
import PagedList from '@/components/PagedList'
import Screen from '@/components/Screen'
import SearchField from '@/components/SearchField'
import StateView from '@/components/StateView'
import { useAccountList } from '@/hooks/useAccounts'
import { useSearchText } from '@/hooks/useSearchText'
import { t } from '@/lang/i18n'
import type { HomeScreenProps } from '@/navigation/routes'
import type { AccountKind } from '@/services/generated'
import { zAccountKind } from '@/services/generated/zod.gen'

import AccountRow from './AccountRow'

const AccountsScreen = ({ navigation, route }: HomeScreenProps<'Accounts'>): ReactNode => {
  const search = useSearchText()
  const [kind, setKind] = useState<AccountKind>()
  const needsAttention = route.params?.needsAttention ?? false
  const query = useAccountList({ q: search.q, kind, needsAttention })

  return (
    <Screen title={t('common.destinations.accounts')}>
      <PagedList
        query={query}
        errorTitle={t('accounts.loadError')}
        isFiltered={search.q !== undefined || kind !== undefined || needsAttention}
        toolbar={
          <>
            <SearchField placeholder={t('accounts.search')} value={search.text} onChangeText={search.setText} />
            <ChipRow>
              {zAccountKind.options.map((option) => (
                <Chip
                  key={option}
                  role="checkbox"
                  label={t(`common.paymentTypes.${option}`)}
                  icon={option === kind ? 'check' : undefined}
                  isSelected={option === kind}
                  onPress={() => setKind(option === kind ? undefined : option)}
                />
              ))}
              <Chip
                role="checkbox"
                label={t('accounts.needsAttention')}
                icon={needsAttention ? 'check' : 'alert-outline'}
                isSelected={needsAttention}
                onPress={() => navigation.setParams({ needsAttention: !needsAttention })}
              />
            </ChipRow>
          </>
        }
        emptyState={
          <StateView icon="wallet-outline" title={t('accounts.emptyTitle')} message={t('accounts.emptyMessage')} />
        }
        renderRow={(account) => 'balanceMinor' in account && <AccountRow account={account} />}
      />
      <FloatingButton icon="plus" label={t('common.add')} onPress={() => navigation.navigate('AccountForm', {})} />
    </Screen>
  )
}

export default AccountsScreen
