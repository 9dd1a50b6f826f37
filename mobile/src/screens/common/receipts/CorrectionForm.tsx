import BigNumber from 'bignumber.js'
import { type ReactNode, useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import IdempotentSubmitButton from '@/components/IdempotentSubmitButton'
import OptionRow from '@/components/OptionRow'
import ReceiptRow from '@/components/receipts/ReceiptRow'
import RowGroup from '@/components/RowGroup'
import ScrollContent from '@/components/ScrollContent'
import Text from '@/components/Text'
import { useIdempotentForm } from '@/hooks/useIdempotentForm'
import { useCurrency, useCurrentUser } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { CorrectionOptions, ReceiptDetail } from '@/services/generated'
import { layout } from '@/theme/layout'
import { formatAmount, formatMoney } from '@/utils/money'

import CorrectionReasonFields from './CorrectionReasonFields'
import { listPresetReasons } from './correctionReasons'
import {
  buildCorrectionConfirmation,
  buildCorrectionSchema,
  type CorrectionMode,
  previewAmountMinor,
} from './fillCorrection'
import ReplacementFields from './ReplacementFields'
import { useVoidFill } from './useVoidFill'

const MODES: CorrectionMode[] = ['replace', 'void']

interface CorrectionFormProps {
  receipt: ReceiptDetail
  options: CorrectionOptions
}

const CorrectionForm = ({ receipt, options }: CorrectionFormProps): ReactNode => {
  const currency = useCurrency()
  const canChangePrice = useCurrentUser().role === 'admin'
  const context = { receipt, options, currency }
  const form = useZodForm(buildCorrectionSchema(context), {
    mode: 'replace',
    quantityKg: new BigNumber(receipt.quantityKg).toFixed(),
    pricePerKgMinor: formatAmount(receipt.pricePerKgMinor, currency),
    paymentType: receipt.paymentType,
    reason: '',
  })
  const { control, trigger } = form
  const [mode, quantityKg, pricePerKgMinor, paymentType] = useWatch({
    control,
    name: ['mode', 'quantityKg', 'pricePerKgMinor', 'paymentType'],
  })
  const amountMinor = mode === 'replace' ? previewAmountMinor({ quantityKg, pricePerKgMinor }, context) : null
  const presetReasons = listPresetReasons(mode, canChangePrice)
  const submission = useIdempotentForm({
    form,
    mutation: useVoidFill(receipt.id),
    leaveMessage: t('receipts.correction.leaveMessage'),
    buildConfirmation: (correction) => buildCorrectionConfirmation(correction, context),
    onRefusal: (error) => showSubmitError(form, error, { quantity_exceeds_capacity: 'quantityKg' }),
  })
  const { isLocked } = submission

  // The quantity field shows the errors of the whole replacement, which another price or payment can resolve.
  const hasQuantityError = form.formState.errors.quantityKg !== undefined
  useEffect(() => {
    if (hasQuantityError) {
      void trigger('quantityKg')
    }
  }, [hasQuantityError, trigger, pricePerKgMinor, paymentType])

  // A preset reason of the other mode would be printed on the void receipt. A typed reason is kept.
  const selectMode = (newMode: CorrectionMode): void => {
    if (newMode !== mode && presetReasons.includes(form.getValues('reason'))) {
      form.setValue('reason', '')
    }
    form.setValue('mode', newMode)
  }

  return (
    <ScrollContent
      footer={
        <>
          {amountMinor !== null && !submission.isUnconfirmed && (
            <View accessible style={layout.row}>
              <Text color="textMuted" style={layout.fill}>
                {t('receipts.correction.newAmount')}
              </Text>
              <Text variant="title">{formatMoney(amountMinor, currency)}</Text>
            </View>
          )}
          <IdempotentSubmitButton
            variant={mode === 'void' ? 'destructive' : 'primary'}
            label={t(`receipts.correction.modes.${mode}.submit`)}
            submission={submission}
          />
        </>
      }
    >
      <RowGroup>
        <ReceiptRow receipt={receipt} opensReceipt={false} />
      </RowGroup>
      {MODES.map((value) => (
        <OptionRow
          key={value}
          label={t(`receipts.correction.modes.${value}.label`)}
          description={t(`receipts.correction.modes.${value}.description`)}
          isSelected={value === mode}
          disabled={isLocked && value !== mode}
          onPress={() => selectMode(value)}
        />
      ))}
      {mode === 'replace' && (
        <ReplacementFields
          control={control}
          context={context}
          amountMinor={amountMinor}
          canChangePrice={canChangePrice}
          isLocked={isLocked}
        />
      )}
      <CorrectionReasonFields control={control} presetReasons={presetReasons} isLocked={isLocked} />
    </ScrollContent>
  )
}

export default CorrectionForm
