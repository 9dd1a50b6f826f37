import { randomUUID } from 'node:crypto'

import type * as api from '@/services/generated'

export const TIME_ZONE = 'Africa/Lagos'
export const CURRENCY = { currency: 'NGN', currencyExponent: 2 }
/** The fake sends no mail, so every requested sign-in code has this value. */
export const SIGN_IN_CODE = '246810'

export const STAFF: { role: api.Role; name: string }[] = [
  { role: 'admin', name: 'Ada Obi' },
  { role: 'registrar', name: 'Rita Eze' },
  { role: 'incharge', name: 'Idris Bello' },
  { role: 'entry', name: 'Efe Okoro' },
  { role: 'filler', name: 'Femi Ade' },
]

export const ACCOUNT_DEFAULTS: Omit<api.AccountDetail, 'id'> = {
  name: 'Metro Fleet',
  kind: 'advance',
  creditLimitMinor: 0,
  balanceMinor: 0,
  availableMinor: 0,
  needsAttention: false,
  vehicleCount: 0,
}

export const VEHICLE_DEFAULTS = {
  version: 1,
  status: 'approved',
  ownerName: 'Metro Cabs Ltd',
  ownerPhone: '08000000117',
  type: 'car',
  makeModel: 'Toyota Corolla',
  cylinderKg: '14.000',
  cylinderTestDueOn: null,
  cylinderTestStatus: null,
  photoUrl: null,
  photoUrls: [],
  rejectReason: null,
  suspendReason: null,
  timeZone: TIME_ZONE,
  accountId: null,
  reviewedBy: null,
  reviewedByName: null,
  reviewedAt: null,
  previousReview: null,
} satisfies Partial<api.VehicleDetail>

export const RECEIPT_DEFAULTS = {
  clientKey: randomUUID(),
  gateEntryId: randomUUID(),
  vehicleId: randomUUID(),
  regNumber: 'KJA-482XA',
  timeZone: TIME_ZONE,
  dispenserLabel: 'Dispenser 1',
  armLabel: 'Arm A',
  quantityKg: '10.500',
  pricePerKgMinor: 50_000,
  amountMinor: 525_000,
  currency: CURRENCY.currency,
  paymentType: 'cash',
  accountId: null,
  accountName: null,
  balanceAfterMinor: null,
  handoverId: null,
  voidedAt: null,
  voidReason: null,
  voidedByName: null,
  replacesFillId: null,
  replacesReceiptNo: null,
  replacedByFillId: null,
  replacedByReceiptNo: null,
  correctionOptions: null,
} satisfies Partial<api.ReceiptDetail>
