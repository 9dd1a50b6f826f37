import type { PropsWithChildren, ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import FormTextField from '@/components/FormTextField'
import SectionTitle from '@/components/SectionTitle'
import type { PhotoEditor } from '@/hooks/usePhotoEditor'
import { t } from '@/lang/i18n'
import type { UploadProgress } from '@/services/photoSync'
import { layout } from '@/theme/layout'

import AccountField from './AccountField'
import CylinderFields from './CylinderFields'
import PhotoField from './PhotoField'
import RegNumberField from './RegNumberField'
import type { OwnVehicle } from './useRegNumberAvailability'
import type { VehicleForm } from './VehicleForm'
import VehicleTypePicker from './VehicleTypePicker'

interface VehicleFormFieldsProps extends PropsWithChildren {
  form: VehicleForm
  ownVehicle: OwnVehicle
  photoEditor: PhotoEditor
  isSubmitting: boolean
  progress: UploadProgress | null
}

/** The fields of a new or an edited vehicle. The children are further fields. */
const VehicleFormFields = ({
  form,
  ownVehicle,
  photoEditor,
  isSubmitting,
  progress,
  children,
}: VehicleFormFieldsProps): ReactNode => {
  const { control, setFocus } = form

  return (
    <View style={[layout.stack, isSubmitting && styles.locked]}>
      <SectionTitle title={t('registration.sections.vehicle')} />
      <RegNumberField form={form} ownVehicle={ownVehicle} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => <VehicleTypePicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="makeModel"
        label={t('registration.fields.makeModel')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('cylinderKg')}
      />
      <CylinderFields form={form} />

      <PhotoField editor={photoEditor} progress={progress} />

      <SectionTitle title={t('registration.sections.owner')} />
      {/* Autofill is off, because it would offer the registrar's own name and number. */}
      <FormTextField
        control={control}
        name="ownerName"
        label={t('registration.fields.ownerName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('ownerPhone')}
      />
      <FormTextField
        control={control}
        name="ownerPhone"
        label={t('registration.fields.ownerPhone')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="account"
        render={({ field, fieldState }) => (
          <AccountField value={field.value} errorText={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
})

export default VehicleFormFields
