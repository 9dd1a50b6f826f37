import { StackActions, useNavigation } from '@react-navigation/native'
import { getCalendars } from 'expo-localization'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import * as z from 'zod'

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
import { zLocationCreate } from '@/services/generated/zod.gen'
import * as LocationService from '@/services/LocationService'
import { requestConfirmation } from '@/stores/confirmationStore'
import { buildAmountSchema, buildTextSchema } from '@/utils/fieldSchemas'
import { type Currency, formatMoney } from '@/utils/money'
import { findTimeZone } from '@/utils/timeZones'
import { showToast } from '@/utils/toast'

import TimeZoneField from './TimeZoneField'

const buildFormSchema = (currency: Currency): z.ZodType<LocationCreate, Record<keyof LocationCreate, string>> =>
  z.object({
    name: buildTextSchema(zLocationCreate.shape.name, t('locations.nameRequired')),
    code: z
      .string()
      .trim()
      .toUpperCase()
      .refine((code) => zLocationCreate.shape.code.safeParse(code).success, t('locations.form.codeInvalid')),
    timeZone: z.string().min(1, t('locations.timeZone.required')),
    pricePerKgMinor: buildAmountSchema(currency, { isOptional: true }).transform((amountMinor) => amountMinor || null),
  })

const getPhoneTimeZone = (): string | undefined => findTimeZone(getCalendars()[0].timeZone ?? '')?.name

interface LocationFormProps {
  /** The location to edit. Without it the form adds one. */
  location?: LocationDetail
}

const LocationForm = ({ location }: LocationFormProps): ReactNode => {
  const navigation = useNavigation()
  const currency = useCurrency()
  const form = useZodForm(buildFormSchema(currency), {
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
