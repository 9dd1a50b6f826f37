import { StackActions, useNavigation } from '@react-navigation/native'
import { getCalendars } from 'expo-localization'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'

import Button from '@/components/Button'
import FormAmountField from '@/components/FormAmountField'
import FormTextField from '@/components/FormTextField'
import ScrollContent from '@/components/ScrollContent'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useCurrency } from '@/hooks/useSession'
import { showSubmitError, useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { LocationCreate, LocationDetail } from '@/services/generated'
import * as LocationService from '@/services/LocationService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'

import { buildLocationFormSchema } from './locationFormSchema'
import TimeZoneField from './TimeZoneField'
import { findTimeZone } from './timeZones'

const getPhoneTimeZone = (): string | undefined => findTimeZone(getCalendars()[0].timeZone ?? '')?.name

interface LocationFormProps {
  /** The location to edit. Without it the form adds one. */
  location?: LocationDetail
}

const LocationForm = ({ location }: LocationFormProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const form = useZodForm(buildLocationFormSchema(currency), {
    name: location?.name ?? '',
    code: location?.code ?? '',
    timeZone: location?.timeZone ?? getPhoneTimeZone() ?? '',
    pricePerKgMinor: '',
  })
  const { isDirty, dirtyFields } = form.formState
  const { disableGuard } = useLeaveGuard(isDirty)

  // An update holds only the edited fields, so it keeps another Admin's change to the others.
  const saveLocation = (values: LocationCreate): Promise<LocationDetail> =>
    location
      ? LocationService.updateLocation(location.id, {
          name: dirtyFields.name ? values.name : undefined,
          code: dirtyFields.code ? values.code : undefined,
          timeZone: dirtyFields.timeZone ? values.timeZone : undefined,
        })
      : LocationService.createLocation(values)
  const mutation = useApiMutation(saveLocation, ['location'])

  const confirmPrice = (name: string, pricePerKgMinor: number): Promise<boolean> =>
    requestConfirmation({
      title: t('locations.price.confirmTitle', { price: formatMoney(pricePerKgMinor, currency) }),
      message: t('locations.form.confirmMessage', { name }),
      confirmLabel: t('locations.form.save'),
    })

  const submitForm = form.handleSubmit(async (values) => {
    if (values.pricePerKgMinor && !(await confirmPrice(values.name, values.pricePerKgMinor))) {
      return
    }
    mutation.submit(values, {
      onSuccess: ({ id, name }) => {
        showToast(t('locations.saved', { name }))
        disableGuard()
        navigation.dispatch(location ? StackActions.pop() : StackActions.replace('LocationDetail', { locationId: id }))
      },
      onError: (error) =>
        showSubmitError(form, error, { duplicate_location_code: 'code', location_code_locked: 'code' }),
    })
  })

  return (
    <ScrollContent
      footer={<Button label={t('locations.form.save')} isBusy={mutation.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('locations.name')}
        autoCapitalize="words"
        returnKeyType={location?.isCodeLocked ? 'done' : 'next'}
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('locations.form.code')}
        helperText={t(location?.isCodeLocked ? 'errors.location_code_locked' : 'locations.form.codeHelp')}
        disabled={location?.isCodeLocked}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField value={field.value} errorText={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {!location && (
        <FormAmountField
          control={form.control}
          name="pricePerKgMinor"
          label={t('locations.price.label')}
          helperText={t('locations.form.priceHelp')}
          returnKeyType="done"
        />
      )}
    </ScrollContent>
  )
}

export default LocationForm
