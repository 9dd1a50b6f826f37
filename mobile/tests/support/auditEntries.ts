import type { AuditDetails, AuditLogEntry } from '@/services/generated'

export const buildAuditEntry = (
  values: Partial<AuditLogEntry>,
  details: Partial<AuditDetails> = {},
): AuditLogEntry => ({
  id: 'entry',
  at: '2027-01-08T08:41:00Z',
  userId: 'user',
  userName: 'Idris Bello',
  action: 'vehicle.approved',
  entity: 'vehicle',
  entityId: 'subject',
  subject: 'KJA-482-XA',
  vehicleId: null,
  locationId: null,
  locationName: null,
  timeZone: null,
  ...values,
  details: {
    changes: [],
    reason: null,
    label: null,
    receiptNo: null,
    amountMinor: null,
    quantityKg: null,
    effectiveFrom: null,
    ...details,
  },
})
