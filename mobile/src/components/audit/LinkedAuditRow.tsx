import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import type { AuditLogEntry, Entity } from '@/services/generated'

import AuditRow from './AuditRow'

interface LinkedAuditRowProps {
  entry: AuditLogEntry
  caption: string
}

/** An audit row that opens its subject. An In-charge's feed holds only entities that the role has screens for. */
const LinkedAuditRow = ({ entry, caption }: LinkedAuditRowProps): ReactNode => {
  const navigation = useNavigation()
  const { entity, entityId, vehicleId } = entry
  const openVehicle = vehicleId ? () => navigation.navigate('VehicleDetail', { vehicleId }) : undefined

  const handlersByEntity: Record<Entity, (() => void) | undefined> = {
    user: () => navigation.navigate('UserDetail', { userId: entityId }),
    location: () => navigation.navigate('LocationDetail', { locationId: entityId }),
    tag_batch: () => navigation.navigate('TagBatch', { batchId: entityId }),
    vehicle: openVehicle,
    gate_entry: openVehicle,
    fill: () => navigation.navigate('Receipt', { receiptId: entityId }),
    account: () => navigation.navigate('AccountDetail', { accountId: entityId }),
    cash_handover: () => navigation.navigate('HandoverDetail', { handoverId: entityId }),
  }

  return <AuditRow entry={entry} caption={caption} onPress={handlersByEntity[entity]} />
}

export default LinkedAuditRow
