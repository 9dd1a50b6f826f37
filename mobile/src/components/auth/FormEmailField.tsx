import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import FormTextField, { type FormTextFieldProps } from '@/components/FormTextField'

/** Validate it with `emailSchema`. */
const FormEmailField = <Input extends FieldValues, Output>(props: FormTextFieldProps<Input, Output>): ReactNode => (
  <FormTextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
)

export default FormEmailField
