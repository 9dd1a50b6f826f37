import { type ReactNode, useState } from 'react'
import { type Control, useController } from 'react-hook-form'

import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import OptionSheet from '@/components/OptionSheet'
import PickerField from '@/components/PickerField'
import SectionTitle from '@/components/SectionTitle'
import { useCurrentUser } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import {
  type Correction,
  type CorrectionContext,
  type CorrectionInput,
  getCorrectionAccount,
} from '@/utils/fillCorrection'
import { buildPaymentOption, buildPaymentOptions } from '@/utils/paymentOptions'
import { formatKilograms } from '@/utils/quantity'

interface ReplacementFieldsProps {
  control: Control<CorrectionInput, unknown, Correction>
  context: CorrectionContext
  amountMinor: number | null
  isLocked: boolean
}

const ReplacementFields = ({ control, context, amountMinor, isLocked }: ReplacementFieldsProps): ReactNode => {
  const { options, currency } = context
  const { role } = useCurrentUser()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // The quantity field shows "Nothing has changed", which another payment type resolves.
  const payment = useController({ control, name: 'paymentType', rules: { deps: 'quantityKg' } })
  const paymentContext = { account: getCorrectionAccount(options), amountMinor, currency }
  const selectedOption = buildPaymentOption(payment.field.value, paymentContext)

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
      {role === 'admin' && (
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
        helperText={selectedOption.value === 'cash' ? undefined : selectedOption.description}
        errorText={selectedOption.disabled ? selectedOption.description : undefined}
        onPress={() => setIsSheetOpen(!isLocked)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('receipts.correction.paymentTitle')}
          options={buildPaymentOptions(paymentContext)}
          selectedValue={selectedOption.value}
          onSelect={payment.field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

export default ReplacementFields
