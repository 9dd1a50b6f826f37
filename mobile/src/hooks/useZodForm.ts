import { zodResolver } from '@hookform/resolvers/zod'
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form'
import type * as z from 'zod'

import { t } from '@/lang/i18n'
import { ApiError, type ApiErrorCode, getErrorCode, getErrorText } from '@/services/ApiError'
import { showToast } from '@/utils/toast'

/** A form that validates a field on blur, and focuses the first invalid field on submit. */
export const useZodForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> => useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' })

/** Shows a failed submission at the field that `fieldsByCode` or the server names, or else as a toast. */
export const showSubmitError = <Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  fieldsByCode: Partial<Record<ApiErrorCode, Path<Input>>> = {},
): void => {
  const isFormField = (name: string): name is Path<Input> => name in form.getValues()
  const mappedField = fieldsByCode[getErrorCode(error)]
  const invalidField = error instanceof ApiError ? error.invalidFields.find(isFormField) : undefined

  if (mappedField) {
    form.setError(mappedField, { message: getErrorText(error) }, { shouldFocus: true })
  } else if (invalidField) {
    form.setError(invalidField, { message: t('common.validation.invalid') }, { shouldFocus: true })
  } else {
    showToast(getErrorText(error), 'error')
  }
}
