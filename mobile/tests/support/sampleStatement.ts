import type { AccountStatement, StatementEntry } from '@/services/generated'

const fillEntry: StatementEntry = {
  id: 'entry-1',
  accountId: 'account-1',
  kind: 'fill',
  amountMinor: 200_000,
  balanceAfterMinor: 150_000,
  fillId: 'fill-1',
  note: null,
  createdBy: 'user-1',
  createdAt: '2027-01-31T18:29:00Z',
  timeZone: 'Asia/Kolkata',
  businessDate: '2027-01-31',
  fill: {
    id: 'fill-1',
    receiptNo: 'DEL-20270131-0001',
    regNumber: 'ABC-123',
    quantityKg: '4.000',
    pricePerKgMinor: 50_000,
    locationName: '<b>Delhi</b>',
  },
}

/** An overpaid credit account with one fill and its reversal. */
export const SAMPLE_STATEMENT: AccountStatement = {
  account: { id: 'account-1', name: '<b>North</b> "Big" & Sons', kind: 'credit' },
  currency: 'NGN',
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  openingBalanceMinor: -50_000,
  closingBalanceMinor: -50_000,
  totals: { fillsMinor: 200_000, correctionsMinor: -200_000, topupsMinor: 0, adjustmentsMinor: 0, quantityKg: '0.000' },
  entries: [
    fillEntry,
    {
      ...fillEntry,
      id: 'entry-2',
      kind: 'adjustment',
      amountMinor: -200_000,
      balanceAfterMinor: -50_000,
      note: '<b>Typo',
    },
  ],
}
