import type { ReactNode } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useAccount } from '@/hooks/useAccounts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'

import VehicleLinkList from './VehicleLinkList'

const AccountVehicleLinkScreen = ({ route }: StackScreenProps<'AccountVehicleLink'>): ReactNode => {
  const query = useAccount(route.params.accountId)

  return (
    <Screen title={t('accounts.vehicles.link.confirm')} subtitle={query.data?.name}>
      <QueryView query={query} errorTitle={t('accounts.detailLoadError')}>
        {(account) => <VehicleLinkList account={account} />}
      </QueryView>
    </Screen>
  )
}

export default AccountVehicleLinkScreen
