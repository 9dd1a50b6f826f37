import { type ReactNode, useState } from 'react'

import Chip from '@/components/Chip'
import ChipRow from '@/components/ChipRow'
import QueryPlaceholder from '@/components/QueryPlaceholder'
import Screen from '@/components/Screen'
import { useAccount } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { formatNumber } from '@/utils/quantity'

import AccountLedger from './AccountLedger'
import AccountVehicles from './AccountVehicles'
import BalanceCard from './BalanceCard'

const AccountDetailScreen = ({ navigation, route }: StackScreenProps<'AccountDetail'>): ReactNode => {
  const query = useAccount(route.params.accountId)
  const [tab, setTab] = useState<'ledger' | 'vehicles'>('ledger')
  const account = query.data

  if (!account) {
    return (
      <Screen title={t('accounts.title')}>
        <QueryPlaceholder query={query} errorTitle={t('accounts.detailLoadError')} />
      </Screen>
    )
  }

  const TabContent = tab === 'ledger' ? AccountLedger : AccountVehicles
  const openForm = (): void => navigation.navigate('AccountForm', route.params)

  return (
    <Screen
      title={account.name}
      subtitle={t(`accounts.kinds.${account.kind}`)}
      action={{ icon: 'pencil-outline', label: t('accounts.form.editTitle'), onPress: openForm }}
    >
      <TabContent
        account={account}
        onRefresh={query.refetch}
        header={
          <>
            <BalanceCard account={account} />
            <ChipRow wraps>
              <Chip
                role="radio"
                label={t('accounts.ledger.tab')}
                isSelected={tab === 'ledger'}
                onPress={() => setTab('ledger')}
              />
              <Chip
                role="radio"
                label={t('accounts.vehicles.tab', { number: formatNumber(account.vehicleCount) })}
                isSelected={tab === 'vehicles'}
                onPress={() => setTab('vehicles')}
              />
            </ChipRow>
          </>
        }
      />
    </Screen>
  )
}

export default AccountDetailScreen
