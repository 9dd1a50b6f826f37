import type { ReactNode } from 'react'

import StatusPill from '@/components/StatusPill'
import { t } from '@/lang/i18n'
import type { ReceiptSummary } from '@/services/generated'

interface ReceiptStatusPillProps {
  receipt: ReceiptSummary
}

const ReceiptStatusPill = ({ receipt }: ReceiptStatusPillProps): ReactNode => {
  if (receipt.voidedAt !== null) {
    return <StatusPill tone="error" icon="cancel" label={t('receipts.statuses.void')} />
  }
  return receipt.paymentType === 'credit' ? (
    <StatusPill tone="info" label={t('receipts.statuses.onCredit')} />
  ) : (
    <StatusPill tone="success" icon="check" label={t('receipts.statuses.paid')} />
  )
}

export default ReceiptStatusPill
