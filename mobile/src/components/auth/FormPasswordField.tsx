import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import FormTextField, { type FormTextFieldProps } from '@/components/FormTextField'
import { t } from '@/lang/i18n'

const FormPasswordField = <Input extends FieldValues, Output>(props: FormTextFieldProps<Input, Output>): ReactNode => {
  const [isVisible, setIsVisible] = useState(false)

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: t(isVisible ? 'auth.password.hide' : 'auth.password.show', { label: props.label.toLowerCase() }),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  )
}

export default FormPasswordField
