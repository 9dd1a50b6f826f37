import type { ReactNode, RefObject } from 'react'
import { StyleSheet, View } from 'react-native'

import { useCurrency } from '@/hooks/useSession'
import { useShareAction } from '@/hooks/useShareAction'
import { t } from '@/lang/i18n'
import type { ReceiptDetail } from '@/services/generated'
import { spacing } from '@/theme/layout'

import { buildReceiptHtml } from './receiptHtml'
import { buildReceiptText } from './receiptText'
import ShareTile from './ShareTile'

interface ReceiptShareActionsProps {
  receipt: ReceiptDetail
  imageRef: RefObject<View | null>
}

const ReceiptShareActions = ({ receipt, imageRef }: ReceiptShareActionsProps): ReactNode => {
  const currency = useCurrency()
  const imageAction = useShareAction((sharing) => sharing.shareViewImage(imageRef, `${receipt.receiptNo}.png`))
  const textAction = useShareAction((sharing) => sharing.shareText(buildReceiptText(receipt, currency)))
  const printAction = useShareAction((sharing) => sharing.printHtml(buildReceiptHtml(receipt, currency)))

  return (
    <View style={styles.row}>
      <ShareTile icon="image-outline" label={t('receipts.shareImage')} {...imageAction} />
      <ShareTile icon="text" label={t('receipts.shareText')} {...textAction} />
      <ShareTile icon="printer-outline" label={t('receipts.print')} {...printAction} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
})

export default ReceiptShareActions
