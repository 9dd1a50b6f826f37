import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import RowGroup from '@/components/RowGroup'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import VehiclePhoto from '@/components/vehicles/VehiclePhoto'
import { t } from '@/lang/i18n'
import type { ArmScan, ScannedVehicle } from '@/services/generated'
import { layout, size, spacing } from '@/theme/layout'
import { formatKilograms } from '@/utils/quantity'
import { joinDetails } from '@/utils/text'

interface CompletedStepsProps {
  vehicle: ScannedVehicle
  arm: ArmScan
  isLocked: boolean
  onRescanArm: () => void
}

const CompletedSteps = ({ vehicle, arm, isLocked, onRescanArm }: CompletedStepsProps): ReactNode => {
  const armName = joinDetails(arm.dispenserLabel, arm.label)
  const cylinderText = t('fill.vehicle.cylinderSize', { capacity: formatKilograms(vehicle.cylinderKg) })

  return (
    <RowGroup>
      <View style={[layout.row, styles.row]}>
        <VehiclePhoto vehicle={vehicle} photoUrl={vehicle.photoUrl} style={styles.leading} />
        <View style={layout.fill}>
          <Text variant="plate">{vehicle.regNumber}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {joinDetails(vehicle.makeModel, cylinderText)}
          </Text>
        </View>
        <Icon name="check-circle" color="success" />
      </View>
      <Touchable
        aria-label={t('fill.arm.rescan', { name: armName })}
        disabled={isLocked}
        onPress={onRescanArm}
        style={[layout.row, styles.row, styles.armRow]}
      >
        <View style={styles.leading}>
          <Icon name="gas-station" color="textMuted" />
        </View>
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={2}>
            {armName}
          </Text>
          <Text variant="small" color="textMuted">
            {t(isLocked ? 'fill.arm.scanned' : 'fill.arm.rescanHint')}
          </Text>
        </View>
        <Icon name="check-circle" color="success" />
      </Touchable>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.control, padding: spacing.md },
  armRow: { paddingVertical: spacing.xs },
  leading: { width: 60, height: 46, alignItems: 'center', justifyContent: 'center' },
})

export default CompletedSteps
