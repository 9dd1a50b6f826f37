import BigNumber from 'bignumber.js'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import OptionRow from '@/components/OptionRow'
import ReceiptSummaryLines from '@/components/receipts/ReceiptSummaryLines'
import RowGroup from '@/components/RowGroup'
import ScrollContent from '@/components/ScrollContent'
import Text from '@/components/Text'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useVoidFill } from '@/hooks/useReceipts'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { CorrectionOptions, ReceiptDetail } from '@/services/generated'
import { type Confirmation, requestConfirmation } from '@/stores/confirmationStore'
import { layout } from '@/theme/layout'
import { buildCorrectionConfirmation, buildCorrectionSchema, previewAmountMinor } from '@/utils/fillCorrection'
import { formatAmount, formatMoney } from '@/utils/money'

import CorrectionReasonFields from './CorrectionReasonFields'
import ReplacementFields from './ReplacementFields'

const MODES = ['replace', 'void'] as const

const UNCONFIRMED_EXIT: Confirmation = {
  title: t('receipts.correction.leaveTitle'),
  message: t('receipts.correction.leaveMessage'),
  confirmLabel: t('fill.unconfirmed.leave'),
  cancelLabel: t('fill.unconfirmed.stay'),
}

interface CorrectionFormProps {
  receipt: ReceiptDetail
  options: CorrectionOptions
}

const CorrectionForm = ({ receipt, options }: CorrectionFormProps): ReactNode => {
  const currency = useCurrency()
  const context = { receipt, options, currency }
  const form = useZodForm(buildCorrectionSchema(context), {
    mode: 'replace',
    quantityKg: new BigNumber(receipt.quantityKg).toFixed(),
    pricePerKgMinor: formatAmount(receipt.pricePerKgMinor, currency),
    paymentType: receipt.paymentType,
    reason: '',
  })
  const { control, formState } = form
  const [mode, quantityKg, pricePerKgMinor] = useWatch({ control, name: ['mode', 'quantityKg', 'pricePerKgMinor'] })
  const amountMinor = mode === 'replace' ? previewAmountMinor({ quantityKg, pricePerKgMinor }, context) : null
  const { submit, isPending, isUnconfirmed } = useVoidFill(receipt.id)
  const isLocked = isPending || isUnconfirmed
  useLeaveGuard(formState.isDirty, isLocked ? UNCONFIRMED_EXIT : undefined)

  const submitForm = form.handleSubmit(async (correction) => {
    if (isUnconfirmed || (await requestConfirmation(buildCorrectionConfirmation(correction, context)))) {
      submit(correction, {
        onError: (error) => showSubmitError(form, error, { quantity_exceeds_capacity: 'quantityKg' }),
      })
    }
  })

  return (
    <ScrollContent
      footer={
        <>
          {isUnconfirmed && <Banner tone="warning" text={t('receipts.correction.unconfirmed')} isAnnounced />}
          {amountMinor !== null && (
            <View accessible style={layout.row}>
              <Text color="textMuted" style={layout.fill}>
                {t('receipts.correction.newAmount')}
              </Text>
              <Text variant="title">{formatMoney(amountMinor, currency)}</Text>
            </View>
          )}
          <Button
            variant={mode === 'void' ? 'destructive' : 'primary'}
            label={t(isUnconfirmed ? 'common.tryAgain' : `receipts.correction.modes.${mode}.submit`)}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <RowGroup>
        <ReceiptSummaryLines receipt={receipt} />
      </RowGroup>
      {MODES.map((value) => (
        <OptionRow
          key={value}
          label={t(`receipts.correction.modes.${value}.label`)}
          description={t(`receipts.correction.modes.${value}.description`)}
          isSelected={value === mode}
          disabled={isLocked && value !== mode}
          onPress={() => form.setValue('mode', value)}
        />
      ))}
      {mode === 'replace' && (
        <ReplacementFields control={control} context={context} amountMinor={amountMinor} isLocked={isLocked} />
      )}
      <CorrectionReasonFields control={control} mode={mode} isLocked={isLocked} />
    </ScrollContent>
  )
}

export default CorrectionForm
