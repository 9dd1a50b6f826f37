import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import VehicleRow from '@/components/vehicles/VehicleRow'
import { t } from '@/lang/i18n'
import type { VehicleSummary } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatRecentTime, formatShortDate, getCalendarDate, getToday } from '@/utils/dates'
import { joinDetails } from '@/utils/text'

const formatSubmissionTime = ({ submittedAt, timeZone }: VehicleSummary): string => {
  const date = getCalendarDate(submittedAt, timeZone)
  return date === getToday(timeZone) ? formatRecentTime(submittedAt, timeZone) : formatShortDate(date)
}

interface SubmissionRowProps {
  vehicle: VehicleSummary
}

const SubmissionRow = ({ vehicle }: SubmissionRowProps): ReactNode => {
  const navigation = useNavigation()
  const { id: vehicleId, regNumber, rejectReason } = vehicle

  return (
    <>
      <VehicleRow
        vehicle={vehicle}
        subtitle={joinDetails(t(`common.vehicleTypes.${vehicle.type}`), formatSubmissionTime(vehicle))}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId })}
      />
      {rejectReason !== null && (
        <View style={styles.rejection}>
          <Banner tone="error" text={rejectReason} isAnnounced={false} />
          <Button
            variant="text"
            size="small"
            icon="pencil-outline"
            label={t('registration.editAndResubmit')}
            accessibilityLabel={t('registration.editAndResubmitVehicle', { regNumber })}
            onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
            style={styles.editButton}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  rejection: { paddingHorizontal: 14, paddingBottom: spacing.xs },
  editButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
})

export default SubmissionRow
