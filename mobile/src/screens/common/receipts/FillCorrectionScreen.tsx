import { type ReactNode, useEffect } from 'react'

import QueryView from '@/components/QueryView'
import Screen from '@/components/Screen'
import { useReceipt } from '@/hooks/useReceipts'
import { t } from '@/lang/i18n'
import type { StackScreenProps } from '@/navigation/routes'
import { resolveConfirmation } from '@/stores/confirmationStore'
import { showToast } from '@/utils/toast'

import CorrectionForm from './CorrectionForm'

const FillCorrectionScreen = ({ navigation, route }: StackScreenProps<'FillCorrection'>): ReactNode => {
  const query = useReceipt(route.params.receiptId)
  const voidedReceipt = query.data?.voidedAt ? query.data : undefined

  // The receipt's state ends the form, which also covers a lost response and another user's void.
  useEffect(() => {
    if (voidedReceipt) {
      const { id, replacedByFillId, voidedByName } = voidedReceipt
      resolveConfirmation(false)
      showToast(t(`receipts.correction.${replacedByFillId ? 'replaced' : 'voided'}`, { name: voidedByName }))
      navigation.popTo('Receipt', { receiptId: replacedByFillId ?? id })
    }
  }, [navigation, voidedReceipt])

  return (
    <Screen title={t('receipts.correction.title')} subtitle={query.data?.locationName}>
      <QueryView query={query} errorTitle={t('receipts.loadError')}>
        {(receipt) =>
          receipt.correctionOptions && <CorrectionForm receipt={receipt} options={receipt.correctionOptions} />
        }
      </QueryView>
    </Screen>
  )
}

export default FillCorrectionScreen
