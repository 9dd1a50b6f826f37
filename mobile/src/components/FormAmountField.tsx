import type { ReactNode } from 'react'
import { type FieldValues, useWatch } from 'react-hook-form'

import { useCurrency } from '@/hooks/useSession'
import { formatMoney, parseAmount } from '@/utils/money'

import FormTextField, { type FormTextFieldProps } from './FormTextField'

/** A money input that shows how the typed text was read. Validate it with `buildAmountSchema`. */
const FormAmountField = <Input extends FieldValues, Output>(props: FormTextFieldProps<Input, Output>): ReactNode => {
  const currency = useCurrency()
  const result = parseAmount(useWatch({ control: props.control, name: props.name }), currency)

  return (
    <FormTextField
      inputMode="decimal"
      suffix={currency.code}
      {...props}
      helperText={'amountMinor' in result ? formatMoney(result.amountMinor, currency) : props.helperText}
    />
  )
}

export default FormAmountField
