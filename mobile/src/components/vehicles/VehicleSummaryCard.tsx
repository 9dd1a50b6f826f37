import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { t } from '@/lang/i18n'
import type { VehicleDetail } from '@/services/generated'
import { spacing } from '@/theme/layout'
import { formatAge, formatDate } from '@/utils/dates'

import AccountNotice from './AccountNotice'
import PhotoCarousel from './PhotoCarousel'
import VehicleStatusPill from './VehicleStatusPill'

const formatCaption = (vehicle: VehicleDetail, now: number): string =>
  vehicle.status === 'pending' || vehicle.reviewedAt === null
    ? t('vehicles.submission', { age: formatAge(vehicle.submittedAt, now), name: vehicle.submittedByName })
    : t(vehicle.status === 'rejected' ? 'vehicles.rejection' : 'vehicles.approval', {
        age: formatAge(vehicle.reviewedAt, now),
        name: vehicle.reviewedByName,
      })

interface VehicleSummaryCardProps {
  vehicle: VehicleDetail
}

/** The photos, number and status of a vehicle, with everything about it that needs attention. */
const VehicleSummaryCard = ({ vehicle }: VehicleSummaryCardProps): ReactNode => {
  const now = useCurrentTime()
  const { rejectReason, suspendReason, cylinderTestStatus, accountKind } = vehicle
  const date = vehicle.cylinderTestDueOn && formatDate(vehicle.cylinderTestDueOn)

  return (
    <Card style={styles.card}>
      <PhotoCarousel vehicle={vehicle} />
      <View style={styles.body}>
        <View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title">
              {vehicle.regNumber}
            </Text>
            <VehicleStatusPill status={vehicle.status} hasIcon />
          </View>
          <Text variant="secondary" color="textMuted">
            {formatCaption(vehicle, now)}
          </Text>
        </View>
        {rejectReason !== null && <Banner tone="error" text={rejectReason} isAnnounced={false} />}
        {suspendReason !== null && (
          <Banner
            tone="error"
            text={t('vehicles.detail.suspendReason', { reason: suspendReason })}
            isAnnounced={false}
          />
        )}
        {cylinderTestStatus === 'overdue' && (
          <Banner tone="error" text={t('vehicles.cylinderTest.overdueNotice', { date })} isAnnounced={false} />
        )}
        {cylinderTestStatus === 'due_soon' && (
          <Banner tone="warning" text={t('vehicles.cylinderTest.dueNotice', { date })} />
        )}
        {accountKind !== null && <AccountNotice name={vehicle.accountName} kind={accountKind} />}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})

export default VehicleSummaryCard
