import type { ReceiptDetail } from '@/services/generated'

import { FakeStore } from '../../../dev/fake/FakeStore'

/** A cash fill of 10.5 kg at 500.00 per kg. */
export const buildReceipt = (values: Partial<ReceiptDetail> = {}) =>
  new FakeStore().addReceipt({ receiptNo: 'IKJ-20270108-0039', at: '2027-01-08T08:41:00Z', ...values })
