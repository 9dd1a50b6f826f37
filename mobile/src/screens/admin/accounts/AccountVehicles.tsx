import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/Button'
import Footer from '@/components/Footer'
import PagedList from '@/components/PagedList'
import StateView from '@/components/StateView'
import VehicleRow from '@/components/vehicles/VehicleRow'
import VehicleStatusPill from '@/components/vehicles/VehicleStatusPill'
import { useVehicleList } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { AccountOption } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'

import { useVehicleLinking } from './useVehicleLinking'

interface AccountVehiclesProps {
  account: AccountOption
  header: ReactNode
  onRefresh: () => Promise<unknown>
}

const AccountVehicles = ({ account, ...listProps }: AccountVehiclesProps): ReactNode => {
  const navigation = useNavigation()
  const query = useVehicleList({ accountId: account.id })
  const { unlinkVehicle, pendingVehicleId } = useVehicleLinking(account)

  return (
    <>
      <PagedList
        {...listProps}
        query={query}
        errorTitle={t('accounts.vehicles.loadError')}
        emptyState={
          <StateView
            icon="car-outline"
            title={t('accounts.vehicles.emptyTitle')}
            message={t('accounts.vehicles.emptyMessage')}
          />
        }
        renderRow={(vehicle) => (
          <View style={styles.row}>
            <View style={layout.fill}>
              <VehicleRow
                vehicle={vehicle}
                subtitle={vehicle.makeModel}
                trailing={vehicle.status !== 'approved' && <VehicleStatusPill status={vehicle.status} />}
                onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
              />
            </View>
            <Button
              variant="text"
              size="small"
              label={t('accounts.vehicles.unlink.confirm')}
              accessibilityLabel={t('accounts.vehicles.unlinkLabel', { regNumber: vehicle.regNumber })}
              disabled={pendingVehicleId !== undefined}
              onPress={() => unlinkVehicle(vehicle)}
            />
          </View>
        )}
      />
      <Footer>
        <Button
          icon="link-variant"
          label={t('accounts.vehicles.link.confirm')}
          onPress={() => navigation.navigate('AccountVehicleLink', { accountId: account.id })}
        />
      </Footer>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
})

export default AccountVehicles
