import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import AuditRow from '@/components/audit/AuditRow'
import PagedRows from '@/components/PagedRows'
import ReceiptRow from '@/components/receipts/ReceiptRow'
import SectionTitle from '@/components/SectionTitle'
import { useVehicleHistory } from '@/hooks/useAuditLog'
import { useReceiptList } from '@/hooks/useReceipts'
import { t } from '@/lang/i18n'

const RECENT_FILL_COUNT = 5
const RECENT_CHANGE_COUNT = 3

interface VehicleActivityProps {
  vehicleId: string
}

/** Recent fills and changes. Only an Admin or an In-charge may read them. */
const VehicleActivity = ({ vehicleId }: VehicleActivityProps): ReactNode => {
  const navigation = useNavigation()
  const receiptQuery = useReceiptList({ vehicleId, limit: RECENT_FILL_COUNT })
  const historyQuery = useVehicleHistory(vehicleId)

  return (
    <>
      <SectionTitle title={t('vehicles.fills.title')} />
      <PagedRows
        query={receiptQuery}
        rowCount={RECENT_FILL_COUNT}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} />}
        emptyText={t('vehicles.fills.empty')}
        errorText={t('vehicles.fills.loadError')}
      />
      <SectionTitle
        title={t('vehicles.history.title')}
        action={{
          label: t('vehicles.history.showAll'),
          onPress: () => navigation.navigate('VehicleHistory', { vehicleId }),
        }}
      />
      <PagedRows
        query={historyQuery}
        rowCount={RECENT_CHANGE_COUNT}
        renderRow={(entry) => <AuditRow entry={entry} />}
        emptyText={t('vehicles.history.empty')}
        errorText={t('vehicles.history.loadError')}
      />
    </>
  )
}

export default VehicleActivity
