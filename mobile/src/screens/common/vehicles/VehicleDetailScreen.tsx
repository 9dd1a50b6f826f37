import { useQueryClient } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import Button from '@/components/Button'
import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import VehicleFieldsCard from '@/components/vehicles/VehicleFieldsCard'
import VehicleSummaryCard from '@/components/vehicles/VehicleSummaryCard'
import { useCurrentUser } from '@/hooks/useSession'
import { useVehicle } from '@/hooks/useVehicles'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import type { VehicleStatus } from '@/services/generated'
import { invalidateTopics } from '@/services/queryClient'
import { layout } from '@/theme/layout'
import { joinDetails } from '@/utils/text'

import SuspensionButton from './SuspensionButton'
import VehicleActivity from './VehicleActivity'

const VehicleDetailScreen = ({ navigation, route }: StackScreenProps<'VehicleDetail'>): ReactNode => {
  const { vehicleId } = route.params
  const { role } = useCurrentUser()
  const queryClient = useQueryClient()
  const query = useVehicle(vehicleId)
  const canEdit = role === 'admin' || role === 'registrar'
  const canReadActivity = role === 'admin' || role === 'incharge'

  const renderFooter = (status: VehicleStatus): ReactNode =>
    canEdit ? (
      <Button
        icon="pencil-outline"
        label={t(status === 'rejected' ? 'registration.editAndResubmit' : 'common.edit')}
        onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
      />
    ) : (
      status === 'pending' && (
        <Button label={t('vehicles.detail.review')} onPress={() => navigation.navigate('Review', { vehicleId })} />
      )
    )

  return (
    <Screen
      title={t('vehicles.detail.title')}
      subtitle={query.data && joinDetails(query.data.regNumber, query.data.makeModel)}
    >
      <QueryView query={query} errorTitle={t('vehicles.loadError')}>
        {(vehicle) => (
          <ScrollContent
            footer={renderFooter(vehicle.status)}
            onRefresh={() => invalidateTopics(queryClient, ['vehicle', 'fill'])}
          >
            <VehicleSummaryCard vehicle={vehicle} />
            {canEdit && (
              <View style={layout.row}>
                <Button
                  variant="outlined"
                  size="small"
                  icon="qrcode-scan"
                  label={t('vehicles.replacement.action')}
                  onPress={() => navigation.navigate('ReplaceTag', { vehicleId })}
                  style={layout.fill}
                />
                {role === 'admin' && <SuspensionButton vehicle={vehicle} />}
              </View>
            )}
            <VehicleFieldsCard vehicle={vehicle} />
            {canReadActivity && <VehicleActivity vehicleId={vehicleId} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}

export default VehicleDetailScreen
