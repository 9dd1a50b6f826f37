import { type ReactNode, useRef } from 'react'
import { View } from 'react-native'

import Button from '@/components/Button'
import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import ScrollContent from '@/components/ScrollContent'
import { useReceipt } from '@/hooks/useReceipts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { layout } from '@/theme/layout'

import ReceiptCard from './ReceiptCard'
import ReceiptImage from './ReceiptImage'
import ReceiptLink from './ReceiptLink'
import ReceiptShareActions from './ReceiptShareActions'

const ReceiptScreen = ({ navigation, route }: StackScreenProps<'Receipt'>): ReactNode => {
  const query = useReceipt(route.params.receiptId)
  const imageRef = useRef<View>(null)

  // Replacing the parameter keeps Close one tap away, however often the user switches between linked receipts.
  const showReceipt = (receiptId: string): void => navigation.setParams({ receiptId })

  const footer = query.data?.correctionOptions ? (
    <View style={layout.row}>
      <Button variant="outlined" label={t('common.close')} onPress={() => navigation.goBack()} />
      <Button
        icon="pencil-outline"
        label={t('receipts.correction.title')}
        onPress={() => navigation.navigate('FillCorrection', route.params)}
        style={layout.fill}
      />
    </View>
  ) : (
    <Button label={t('common.close')} onPress={() => navigation.goBack()} />
  )

  return (
    <Screen title={t('receipts.title')} isModal>
      <QueryView query={query} errorTitle={t('receipts.loadError')}>
        {(receipt) => (
          <>
            <ScrollContent key={receipt.id} footer={footer}>
              <ReceiptLink
                label={t('receipts.openReplacement')}
                receiptId={receipt.replacedByFillId}
                onOpen={showReceipt}
              />
              <ReceiptCard receipt={receipt} />
              <ReceiptShareActions receipt={receipt} imageRef={imageRef} />
              <ReceiptLink label={t('receipts.openOriginal')} receiptId={receipt.replacesFillId} onOpen={showReceipt} />
            </ScrollContent>
            <ReceiptImage ref={imageRef} receipt={receipt} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default ReceiptScreen
