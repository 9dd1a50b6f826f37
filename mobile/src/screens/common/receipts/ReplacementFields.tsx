import { type ReactNode, useState } from 'react'
import { type Control, useController } from 'react-hook-form'

import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import OptionSheet from '@/components/OptionSheet'
import PickerField from '@/components/PickerField'
import SectionTitle from '@/components/SectionTitle'
import { t } from '@/lang/i18n'
import { buildPaymentOption, buildPaymentOptions } from '@/utils/paymentOptions'
import { formatKilograms } from '@/utils/quantity'

import {
  type Correction,
  type CorrectionContext,
  type CorrectionInput,
  describePastPayment,
  getCorrectionAccount,
} from './fillCorrection'

interface ReplacementFieldsProps {
  control: Control<CorrectionInput, unknown, Correction>
  context: CorrectionContext
  amountMinor: number | null
  canChangePrice: boolean
  isLocked: boolean
}

const ReplacementFields = ({
  control,
  context,
  amountMinor,
  canChangePrice,
  isLocked,
}: ReplacementFieldsProps): ReactNode => {
  const { options, currency } = context
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const payment = useController({ control, name: 'paymentType' })
  const paymentContext = { account: getCorrectionAccount(options), amountMinor, currency }
  const selectedOption = buildPaymentOption(payment.field.value, paymentContext)
  const paymentOptions = buildPaymentOptions(paymentContext).map((option) => ({
    ...option,
    description: describePastPayment(option, options),
  }))

  return (
    <>
      <SectionTitle title={t('receipts.correction.replacement')} />
      <FormTextField
        control={control}
        name="quantityKg"
        label={t('receipts.fields.quantity')}
        suffix={t('common.kilogramUnit')}
        helperText={t('fill.quantity.limit', { maximum: formatKilograms(options.maxQuantityKg) })}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        editable={!isLocked}
      />
      {canChangePrice && (
        <FormAmountField
          control={control}
          name="pricePerKgMinor"
          label={t('receipts.correction.price')}
          returnKeyType="done"
          editable={!isLocked}
        />
      )}
      <PickerField
        label={t('receipts.fields.payment')}
        valueText={selectedOption.label}
        helperText={describePastPayment(selectedOption, options)}
        errorText={selectedOption.disabled ? selectedOption.description : undefined}
        onPress={() => setIsSheetOpen(!isLocked)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('receipts.correction.paymentTitle')}
          options={paymentOptions}
          selectedValue={selectedOption.value}
          onSelect={payment.field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

export default ReplacementFields
