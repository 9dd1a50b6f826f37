import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'

import FormTextField from '@/components/FormTextField'
import { t } from '@/lang/i18n'
import { regNumberSchema } from '@/services/vehicleFormRules'

import { type OwnVehicle, useRegNumberAvailability } from './useRegNumberAvailability'
import type { VehicleForm } from './VehicleForm'

interface RegNumberFieldProps {
  form: VehicleForm
  ownVehicle: OwnVehicle
}

/** Checks for a duplicate when the field loses focus. */
const RegNumberField = ({ form: { control, setFocus }, ownVehicle }: RegNumberFieldProps): ReactNode => {
  const text = useWatch({ control, name: 'regNumber' })
  const [textAtBlur, setTextAtBlur] = useState(text)
  const regNumber = text === textAtBlur ? regNumberSchema.safeParse(text).data : undefined
  const isAvailable = useRegNumberAvailability(regNumber, ownVehicle)

  return (
    <FormTextField
      control={control}
      name="regNumber"
      label={t('registration.fields.regNumber')}
      errorText={isAvailable ? undefined : t('errors.duplicate_reg_number')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      onBlur={() => setTextAtBlur(text)}
      onSubmitEditing={() => setFocus('makeModel')}
    />
  )
}

export default RegNumberField
