import type { ReactNode } from 'react'

import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import RowGroup from '@/components/RowGroup'

interface ReceiptLinkProps {
  label: string
  receiptId: string | null
  onOpen: (receiptId: string) => void
}

/** Links a void receipt and its replacement. Renders nothing without `receiptId`. */
const ReceiptLink = ({ label, receiptId, onOpen }: ReceiptLinkProps): ReactNode =>
  receiptId !== null && (
    <RowGroup>
      <ListRow
        title={label}
        titleColor="primary"
        leading={<Icon name="swap-horizontal" color="primary" />}
        hasChevron
        onPress={() => onOpen(receiptId)}
      />
    </RowGroup>
  )

export default ReceiptLink
