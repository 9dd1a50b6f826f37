import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import FittedText from '@/components/FittedText'
import Text from '@/components/Text'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import VehicleStatusPill from '@/components/vehicles/VehicleStatusPill'
import { t } from '@/lang/i18n'
import type { ScannedVehicle } from '@/services/generated'
import { layout, spacing } from '@/theme/layout'
import { joinDetails } from '@/utils/text'

interface VehicleStatusCardProps {
  vehicle: Pick<ScannedVehicle, 'regNumber' | 'type' | 'makeModel' | 'status' | 'photoUrl'>
}

const VehicleStatusCard = ({ vehicle }: VehicleStatusCardProps): ReactNode => (
  <Card style={[layout.row, styles.card]}>
    <VehiclePhoto vehicle={vehicle} photoUrl={vehicle.photoUrl} style={styles.photo} />
    <View style={styles.details}>
      <FittedText variant="title">{vehicle.regNumber}</FittedText>
      <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.model}>
        {joinDetails(t(`common.vehicleTypes.${vehicle.type}`), vehicle.makeModel)}
      </Text>
      <VehicleStatusPill status={vehicle.status} />
    </View>
  </Card>
)

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: '36%', height: 88 },
  details: { flex: 1, alignItems: 'flex-start' },
  model: { marginBottom: spacing.sm },
})

export default VehicleStatusCard
