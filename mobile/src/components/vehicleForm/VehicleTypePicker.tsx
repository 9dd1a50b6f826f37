import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { VEHICLE_TYPE_ICONS } from '@/components/vehicles/VehiclePhoto'
import { t } from '@/lang/i18n'
import type { VehicleType } from '@/services/generated'
import { zVehicleType } from '@/services/generated/zod.gen'
import { getSelectionStyle } from '@/theme/colors'
import { useColors } from '@/theme/ColorsContext'
import { radius, size, spacing } from '@/theme/layout'

interface VehicleTypePickerProps {
  value: VehicleType
  onChange: (type: VehicleType) => void
}

const VehicleTypePicker = ({ value, onChange }: VehicleTypePickerProps): ReactNode => {
  const colors = useColors()

  return (
    <View role="radiogroup" aria-label={t('registration.fields.type')} style={styles.row}>
      {zVehicleType.options.map((type) => {
        const isSelected = type === value
        const contentColor = isSelected ? 'primary' : 'text'
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.tile, getSelectionStyle(colors, isSelected)]}
          >
            <Icon name={VEHICLE_TYPE_ICONS[type]} color={contentColor} />
            <Text variant="small" weight="semibold" color={contentColor} align="center" style={styles.label}>
              {t(`common.vehicleTypes.${type}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { minWidth: size.touchTarget, paddingHorizontal: 2 },
})

export default VehicleTypePicker
