import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import Touchable from '@/components/Touchable'

import ReceiptSummaryLines, { type ReceiptSummaryLinesProps } from './ReceiptSummaryLines'

/** One fill in a list. It opens the receipt. */
const ReceiptRow = (props: ReceiptSummaryLinesProps): ReactNode => {
  const navigation = useNavigation()

  return (
    <Touchable onPress={() => navigation.navigate('Receipt', { receiptId: props.receipt.id })}>
      <ReceiptSummaryLines {...props} />
    </Touchable>
  )
}

export default ReceiptRow
