import { type ReactNode, useState } from 'react'
import { Controller, useFormState } from 'react-hook-form'

import Button from '@/components/Button'
import OptionSheet from '@/components/OptionSheet'
import ScrollContent from '@/components/ScrollContent'
import SectionTitle from '@/components/SectionTitle'
import { useCurrency } from '@/hooks/useSession'
import { t } from '@/lang/i18n'
import type { ArmScan, PaymentType, ReceiptDetail } from '@/services/generated'
import { formatMoney } from '@/utils/money'
import { buildPaymentOptions } from '@/utils/paymentOptions'

import CompletedSteps from './CompletedSteps'
import FillNotice from './FillNotice'
import PaymentField from './PaymentField'
import QuantityField from './QuantityField'
import type { FillFormState } from './useFillForm'
import type { FillSubmission } from './useFillSubmission'

interface QuantityStepProps {
  arm: ArmScan
  formState: FillFormState
  submission: FillSubmission
  onRescanArm: () => void
  onFilled: (receipt: ReceiptDetail) => void
}

const QuantityStep = ({ arm, formState, submission, onRescanArm, onFilled }: QuantityStepProps): ReactNode => {
  const { form, paymentType, maxQuantityKg, amountMinor } = formState
  const { context, isLocked, clearError } = submission
  const { item, pricePerKgMinor } = context
  const currency = useCurrency()
  const { errors } = useFormState({ control: form.control })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const paymentContext = { account: item.account, amountMinor, currency }

  const changeQuantity = (text: string): void => {
    clearError()
    // Text such as "0." is incomplete rather than invalid.
    form.setValue('quantityKg', text, { shouldValidate: /[1-9]/.test(text) || errors.quantityKg !== undefined })
  }

  const selectPayment = (newPaymentType: PaymentType): void => {
    clearError()
    form.setValue('paymentType', newPaymentType, { shouldValidate: true })
  }

  const submitForm = form.handleSubmit(
    (values) => submission.submitFill({ ...values, armId: arm.id }, onFilled),
    (fieldErrors) => setIsSheetOpen(fieldErrors.quantityKg === undefined),
  )

  const footer = (
    <>
      <FillNotice submission={submission} />
      <Button
        label={t(submission.isUnconfirmed ? 'common.tryAgain' : 'fill.submit')}
        isBusy={submission.isPending}
        disabled={item.vehicle.status === 'suspended'}
        onPress={submitForm}
      />
    </>
  )

  return (
    <>
      <ScrollContent footer={footer}>
        <CompletedSteps vehicle={item.vehicle} arm={arm} isLocked={isLocked} onRescanArm={onRescanArm} />
        <SectionTitle title={t('fill.quantity.title')} />
        <Controller
          control={form.control}
          name="quantityKg"
          render={({ field }) => (
            <QuantityField
              ref={field.ref}
              text={field.value}
              errorText={errors.quantityKg?.message}
              maxQuantityKg={maxQuantityKg}
              pricePerKgMinor={pricePerKgMinor}
              amountMinor={amountMinor}
              isLocked={isLocked}
              onChangeText={changeQuantity}
            />
          )}
        />
        <SectionTitle title={t('fill.payment.title')} />
        <PaymentField
          paymentType={paymentType}
          paymentContext={paymentContext}
          fillContext={context}
          errorText={errors.paymentType?.message}
          isLocked={isLocked}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollContent>
      {isSheetOpen && (
        <OptionSheet
          title={
            amountMinor === null
              ? t('fill.payment.sheetTitleWithoutAmount')
              : t('fill.payment.sheetTitle', { amount: formatMoney(amountMinor, currency) })
          }
          options={buildPaymentOptions(paymentContext)}
          selectedValue={paymentType ?? undefined}
          onSelect={selectPayment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

export default QuantityStep
