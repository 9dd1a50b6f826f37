import type { ReactNode } from 'react'
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form'

import TextField, { type TextFieldProps } from './TextField'

export interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>
  name: Path<Input>
}

const FormTextField = <Input extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        // Keeps the keyboard open while the focus moves to the next field.
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
        {...props}
        ref={field.ref}
        value={field.value}
        errorText={fieldState.error?.message ?? props.errorText}
        onChangeText={field.onChange}
        onBlur={(event) => {
          field.onBlur()
          onBlur?.(event)
        }}
      />
    )}
  />
)

export default FormTextField
