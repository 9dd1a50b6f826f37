import { randomUUID } from 'node:crypto'

import { Hono } from 'hono'

import type * as api from '@/services/generated'

import { ACCOUNT_DEFAULTS, CURRENCY, TIME_ZONE } from '../recordDefaults'

const AT = '2027-01-08T09:30:00Z'
const BUSINESS_DATE = '2027-01-08'
const LOCATION = { locationId: randomUUID(), locationName: 'Ikeja Station', timeZone: TIME_ZONE }
const FILLER = { fillerId: randomUUID(), fillerName: 'Femi Ade' }
const SALES = { fillCount: 2, quantityKg: '21.000', amountMinor: 1_050_000 }

const salesReport: api.SalesReport = {
  totals: SALES,
  previousTotals: { fillCount: 1, quantityKg: '10.500', amountMinor: 525_000 },
  series: [{ ...SALES, businessDate: BUSINESS_DATE, hour: 10 }],
  byPaymentType: [{ ...SALES, paymentType: 'cash' }],
  byLocation: [{ ...SALES, ...LOCATION }],
  byArm: [{ ...SALES, ...LOCATION, armId: randomUUID(), armLabel: 'Arm A', dispenserLabel: 'Dispenser 1' }],
  byFiller: [{ ...SALES, ...FILLER }],
  vehiclesInsideCount: 1,
}

const attentionReport: api.AttentionReport = {
  testDueSoonCount: 1,
  testOverdueCount: 1,
  accountNearLimitCount: 0,
  accountLowBalanceCount: 0,
  locationWithoutPriceCount: 0,
  shortHandoverCount: 0,
  voidCount: 0,
  recentSince: AT,
}

const setupReport: api.SetupReport = {
  hasLocation: true,
  hasPrice: true,
  hasArm: true,
  hasUsers: true,
  hasTags: true,
  locationId: null,
}

const tagBatch: api.TagBatchDetail = {
  id: randomUUID(),
  tagCount: 1,
  usedCount: 0,
  createdAt: AT,
  createdByName: 'Ada Obi',
  tags: [{ id: randomUUID(), payload: `VT:${randomUUID()}`, shortCode: '7K4M-92QD', vehicleId: null, revokedAt: null }],
}

const pendingHandover: api.PendingHandover = {
  ...LOCATION,
  ...FILLER,
  fillCount: SALES.fillCount,
  expectedMinor: SALES.amountMinor,
  totals: { ...SALES, cashFillCount: SALES.fillCount, cashMinor: SALES.amountMinor, creditMinor: 0, advanceMinor: 0 },
  firstFillAt: AT,
  lastFillAt: AT,
  countMarker: 'sample',
}

const handover: api.CashHandoverDetail = {
  ...pendingHandover,
  id: randomUUID(),
  byUser: randomUUID(),
  byUserName: 'Idris Bello',
  at: AT,
  cashCountedMinor: SALES.amountMinor,
  slipsMinor: 0,
  differenceMinor: 0,
  correctedExpectedMinor: SALES.amountMinor,
  correctedDifferenceMinor: 0,
  note: null,
}

const statement: api.AccountStatement = {
  account: { ...ACCOUNT_DEFAULTS, id: randomUUID() },
  currency: CURRENCY.currency,
  startDate: BUSINESS_DATE,
  endDate: BUSINESS_DATE,
  openingBalanceMinor: 300_000,
  closingBalanceMinor: 300_000,
  totals: { fillsMinor: 0, correctionsMinor: 0, topupsMinor: 0, adjustmentsMinor: 0, quantityKg: '0.000' },
  entries: [],
}

const auditEntry: api.AuditLogEntry = {
  ...LOCATION,
  id: randomUUID(),
  at: AT,
  userId: randomUUID(),
  userName: 'Ada Obi',
  action: 'location.created',
  entity: 'location',
  entityId: LOCATION.locationId,
  subject: LOCATION.locationName,
  vehicleId: null,
  details: {
    changes: [],
    reason: null,
    label: null,
    receiptNo: null,
    amountMinor: null,
    quantityKg: null,
    effectiveFrom: null,
  },
}

export const SAMPLES = {
  salesReport,
  attentionReport,
  setupReport,
  tagBatch,
  pendingHandover,
  handover,
  statement,
  auditEntry,
}

/** The reads that return fixed data, whatever the stored records and the query. */
export const sampleRoutes = new Hono()
  .get('/reports/sales', (context) => context.json(salesReport))
  .get('/reports/attention', (context) => context.json(attentionReport))
  .get('/reports/setup', (context) => context.json(setupReport))
  .get('/tag-batches', (context) => context.json({ items: [tagBatch], nextCursor: null }))
  .get('/tag-batches/:id', (context) => context.json(tagBatch))
  .get('/cash-handovers', (context) => context.json({ items: [handover], nextCursor: null }))
  .get('/cash-handovers/pending', (context) => context.json({ items: [pendingHandover] }))
  .get('/cash-handovers/:id', (context) => context.json(handover))
  .get('/accounts/:id/statement', (context) => context.json(statement))
  .on('GET', ['/receipts.csv', '/accounts/:id/statement.csv'], (context) => context.text('Receipt,Amount\r\n'))
  .on('GET', ['/audit-log', '/activity', '/vehicles/:id/history'], (context) =>
    context.json({ items: [auditEntry], nextCursor: null }),
  )
